import type { Message, MessageContent, OutgoingMessage } from '@quadside/core/chat';
import { and, eq } from 'drizzle-orm';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import { type Context, runTransaction } from '../../context';
import { isListingActive } from '../../listings/conditions';
import { listingCard } from '../../listings/listingCard';
import { listings } from '../../listings/tables';
import { attachPhotos, getUploadedPhotos } from '../../media/attachments';
import { createConflictError } from '../../platform/errors';
import { messages } from '../tables';
import { lockMembership, type Membership, requireVisibleMembership } from '../threads/membership';
import { appendMessage, type NewMessage } from './appendMessage';
import { selectMessages } from './messageHistory';

async function getAttachableListing(
  { db }: Context,
  { thread, userId }: Membership,
  listingId: string,
) {
  if (!thread.requestId || thread.inquirerId !== userId) {
    throw createConflictError(
      'not_a_response',
      "You can attach a listing only when you answer someone's request.",
    );
  }
  const [row] = await db
    .select({ card: listingCard })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(eq(listings.id, listingId), eq(listings.ownerId, userId), isListingActive));
  if (!row) throw createConflictError('listing_unavailable', 'Choose one of your active listings.');
  return row.card;
}

async function resolveContent(
  transaction: Context,
  membership: Membership,
  content: MessageContent,
): Promise<NewMessage> {
  switch (content.kind) {
    case 'text':
      return content;
    case 'photo': {
      const photoIds = [content.photoId];
      const [photo] = await getUploadedPhotos(transaction, membership.userId, photoIds, 'private');
      return { kind: 'photo', body: 'Sent a photo', photo };
    }
    case 'listing': {
      const listing = await getAttachableListing(transaction, membership, content.listingId);
      return { kind: 'listing', body: 'Shared a listing', listing };
    }
  }
}

/** Stores and delivers a message. A repeated `localId` returns the message that is already stored. */
export function sendMessage(
  context: Context,
  user: SessionUser,
  { threadId, localId, content }: OutgoingMessage,
): Promise<Message> {
  return runTransaction(context, async (transaction) => {
    const membership = await lockMembership(transaction, user, threadId);
    // This precedes the visibility check: a message that was delivered before a block was sent.
    const [duplicate] = await selectMessages(
      transaction,
      threadId,
      and(eq(messages.senderId, user.id), eq(messages.localId, localId)),
    );
    if (duplicate) return duplicate;

    const fields = await resolveContent(transaction, requireVisibleMembership(membership), content);
    const message = await appendMessage(transaction, membership, { ...fields, localId });
    if (message.photo) {
      const audience = { viewerIds: [membership.otherUserId] };
      await attachPhotos(transaction, message.id, [message.photo], audience);
    }
    return message;
  });
}
