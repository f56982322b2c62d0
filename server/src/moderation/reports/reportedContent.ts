import type { Photo } from '@quadside/core/media';
import type { PostType, ReportSnapshot, ReportTarget } from '@quadside/core/moderation';
import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { messages } from '../../chat/tables';
import type { Context } from '../../context';
import { housingListings } from '../../housing/tables';
import { listings } from '../../listings/tables';
import { requests } from '../../requests/tables';

export interface PostReference {
  type: PostType;
  id: string;
}

export interface ReportedContent extends ReportSnapshot {
  campusId: string;
  subjectId: string;
}

type ContentQuery = (context: Context, id: string) => Promise<ReportedContent[]>;

const POST_QUERIES: Record<PostType, ContentQuery> = {
  listing: ({ db }, id) =>
    db
      .select({
        campusId: listings.campusId,
        subjectId: listings.ownerId,
        title: listings.title,
        text: listings.description,
        priceCents: listings.unitPriceCents,
        photos: listings.photos,
      })
      .from(listings)
      .where(and(eq(listings.id, id), notInArray(listings.status, ['draft', 'hidden', 'deleted']))),
  housing: ({ db }, id) =>
    db
      .select({
        campusId: housingListings.campusId,
        subjectId: housingListings.ownerId,
        title: housingListings.address,
        text: housingListings.description,
        priceCents: housingListings.rentCents,
        photos: housingListings.photos,
      })
      .from(housingListings)
      .where(
        and(eq(housingListings.id, id), notInArray(housingListings.status, ['hidden', 'deleted'])),
      ),
  request: ({ db }, id) =>
    db
      .select({
        campusId: requests.campusId,
        subjectId: requests.ownerId,
        title: requests.title,
        text: requests.description,
        priceCents: requests.maxBudgetCents,
        photos: sql<Photo[]>`'[]'::jsonb`,
      })
      .from(requests)
      .where(and(eq(requests.id, id), notInArray(requests.status, ['hidden', 'deleted']))),
};

export async function findPostContent(
  context: Context,
  post: PostReference,
): Promise<ReportedContent | undefined> {
  const [content] = await POST_QUERIES[post.type](context, post.id);
  return content;
}

async function findProfileContent(
  { db }: Context,
  userId: string,
): Promise<ReportedContent | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)));
  if (!user) return undefined;
  return {
    campusId: user.campusId,
    subjectId: user.id,
    title: user.displayName,
    text: user.programme ?? '',
    priceCents: null,
    photos: user.photo ? [user.photo] : [],
  };
}

async function findMessageContent(
  { db }: Context,
  messageId: string,
): Promise<ReportedContent | undefined> {
  const [row] = await db
    .select({ message: messages, campusId: users.campusId })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(eq(messages.id, messageId));
  if (!row) return undefined;
  const { senderId, body, photo } = row.message;
  return {
    campusId: row.campusId,
    subjectId: senderId,
    title: 'Chat message',
    text: body,
    priceCents: null,
    photos: photo ? [photo] : [],
  };
}

/** Reads the current content of `target`. It ignores blocks, so a report can follow one. */
export async function findReportedContent(
  context: Context,
  { type, id }: ReportTarget,
): Promise<ReportedContent | undefined> {
  if (type === 'user') return findProfileContent(context, id);
  if (type === 'message') return findMessageContent(context, id);
  return findPostContent(context, { type, id });
}
