import type { Thread, ThreadTarget } from '@quadside/core/chat';
import { and, eq, inArray } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { isPostVisibleTo } from '../../accounts/visibility';
import { type Context, runTransaction } from '../../context';
import { housingListings } from '../../housing/tables';
import { isListingPublished } from '../../listings/conditions';
import { listings } from '../../listings/tables';
import { getOwnOrder } from '../../orders/reads/ownOrder';
import type { OrderRow } from '../../orders/tables';
import { getFirstRow } from '../../platform/database';
import { createConflictError, createNotFoundError } from '../../platform/errors';
import { requests } from '../../requests/tables';
import { threadMembers, threads } from '../tables';
import { getThread } from './threadDetail';

const POST_RULES_BY_FIELD = {
  listingId: {
    noun: 'listing',
    table: listings,
    isOpenForMessages: isListingPublished,
  },
  housingId: {
    noun: 'place',
    table: housingListings,
    isOpenForMessages: inArray(housingListings.status, ['active', 'taken']),
  },
  requestId: { noun: 'request', table: requests, isOpenForMessages: eq(requests.status, 'open') },
};

interface ThreadKey {
  postField: keyof typeof POST_RULES_BY_FIELD;
  postId: string;
  ownerId: string;
  inquirerId: string;
}

/** Returns the id of the thread with this key, and creates the thread if there is none. */
async function upsertThread(
  { db, clock }: Context,
  { postField, postId, ownerId, inquirerId }: ThreadKey,
): Promise<string> {
  const { threadId } = getFirstRow(
    await db
      .insert(threads)
      .values({ [postField]: postId, ownerId, inquirerId, createdAt: clock.now() })
      // Unlike DO NOTHING, a no-op update returns the existing row.
      .onConflictDoUpdate({ target: [threads[postField], threads.inquirerId], set: { ownerId } })
      .returning({ threadId: threads.id }),
  );
  await db
    .insert(threadMembers)
    .values([
      { threadId, userId: ownerId, otherUserId: inquirerId },
      { threadId, userId: inquirerId, otherUserId: ownerId },
    ])
    .onConflictDoNothing();
  return threadId;
}

export function upsertOrderThread(transaction: Context, order: OrderRow): Promise<string> {
  return upsertThread(transaction, {
    postField: 'listingId',
    postId: order.listingId,
    ownerId: order.sellerId,
    inquirerId: order.buyerId,
  });
}

async function upsertPostThread(
  transaction: Context,
  user: SessionUser,
  postField: ThreadKey['postField'],
  postId: string,
): Promise<string> {
  const { noun, table, isOpenForMessages } = POST_RULES_BY_FIELD[postField];
  const [post] = await transaction.db
    .select({ ownerId: table.ownerId })
    .from(table)
    .innerJoin(users, eq(users.id, table.ownerId))
    .where(and(eq(table.id, postId), isOpenForMessages, isPostVisibleTo(user, table)));
  if (!post) throw createNotFoundError(noun);
  if (post.ownerId === user.id)
    throw createConflictError(
      'own_post',
      `This is your own ${noun}, so there's no one to message.`,
    );
  return upsertThread(transaction, { postField, postId, ...post, inquirerId: user.id });
}

async function upsertTargetThread(transaction: Context, user: SessionUser, target: ThreadTarget) {
  if ('listingId' in target)
    return upsertPostThread(transaction, user, 'listingId', target.listingId);
  if ('housingId' in target)
    return upsertPostThread(transaction, user, 'housingId', target.housingId);
  if ('requestId' in target)
    return upsertPostThread(transaction, user, 'requestId', target.requestId);
  return upsertOrderThread(transaction, await getOwnOrder(transaction, user, target.orderId));
}

export function openThread(
  context: Context,
  user: SessionUser,
  target: ThreadTarget,
): Promise<Thread> {
  return runTransaction(context, async (transaction) =>
    getThread(transaction, user, await upsertTargetThread(transaction, user, target)),
  );
}
