import { type Page, PAGE_SIZE } from '@quadside/core/common';
import { type MemberProfile, type Review, STAR_VALUES } from '@quadside/core/reviews';
import { and, count, countDistinct, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { getMemberSummaryColumns } from '../accounts/users';
import { isUserVisibleTo } from '../accounts/visibility';
import type { Context } from '../context';
import { isParty } from '../orders/reads/ownOrder';
import { orders } from '../orders/tables';
import { buildBeforeCursorCondition, buildPage } from '../platform/cursor';
import { getFirstRow } from '../platform/database';
import { createNotFoundError } from '../platform/errors';
import { toReview } from './reviewMapping';
import { reviews } from './tables';

function isPublishedReviewOf(memberId: string) {
  return and(eq(reviews.subjectId, memberId), isNotNull(reviews.publishedAt));
}

async function getVisibleMember({ db }: Context, user: SessionUser, memberId: string) {
  const [member] = await db
    .select({
      ...getMemberSummaryColumns(users),
      programme: users.programme,
      createdAt: users.createdAt,
    })
    .from(users)
    .where(and(eq(users.id, memberId), isNotNull(users.rulesAcceptedAt), isUserVisibleTo(user)));
  if (!member) throw createNotFoundError('profile');
  return member;
}

async function countTradingPartners({ db }: Context, memberId: string): Promise<number> {
  const partnerId = sql`case when ${orders.buyerId} = ${memberId} then ${orders.sellerId} else ${orders.buyerId} end`;
  const rows = await db
    .select({ partnerCount: countDistinct(partnerId) })
    .from(orders)
    .where(and(isNotNull(orders.completedAt), ne(orders.status, 'refunded'), isParty(memberId)));
  return getFirstRow(rows).partnerCount;
}

async function getRatingBreakdown({ db }: Context, memberId: string) {
  const rows = await db
    .select({ stars: reviews.stars, reviewCount: count() })
    .from(reviews)
    .where(isPublishedReviewOf(memberId))
    .groupBy(reviews.stars);
  return STAR_VALUES.map(
    (stars) => rows.find((row) => row.stars === stars) ?? { stars, reviewCount: 0 },
  ).reverse();
}

export async function getMemberProfile(
  context: Context,
  user: SessionUser,
  memberId: string,
): Promise<MemberProfile> {
  const member = await getVisibleMember(context, user, memberId);
  return {
    ...member,
    createdAt: member.createdAt.toISOString(),
    partnerCount: await countTradingPartners(context, memberId),
    ratingBreakdown: await getRatingBreakdown(context, memberId),
  };
}

/** A review by a member who is hidden from `user` is listed without its author. */
export async function listMemberReviews(
  context: Context,
  user: SessionUser,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<Review>> {
  await getVisibleMember(context, user, memberId);
  const rows = await context.db
    .select({
      review: reviews,
      order: { kind: orders.kind, sellerId: orders.sellerId },
      author: { displayName: users.displayName, photo: users.photo },
    })
    .from(reviews)
    .innerJoin(orders, eq(orders.id, reviews.orderId))
    .leftJoin(users, and(eq(users.id, reviews.authorId), isUserVisibleTo(user)))
    .where(
      and(
        isPublishedReviewOf(memberId),
        buildBeforeCursorCondition(cursor, reviews.createdAt, reviews.id),
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows,
    ({ review, order, author }) => toReview(review, order, author),
    ({ review }) => [review.createdAt, review.id],
  );
}
