import { type Message, sequenceSchema } from '@quadside/core/chat';
import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import { and, desc, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { SessionUser } from '../../accounts/sessions';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { isListingPublished } from '../../listings/conditions';
import { listingCard } from '../../listings/listingCard';
import { listings } from '../../listings/tables';
import type { OrderRow } from '../../orders/tables';
import { buildBeforeCursorCondition, buildPage, decodeCursor } from '../../platform/cursor';
import { toMeetup, toMessage, toOffer } from '../rowMapping';
import { meetups, messages, offers } from '../tables';
import { getVisibleMembership } from '../threads/membership';
import { isThreadOfOrder } from '../threads/threadOrders';

const cursorSchema = z.tuple([sequenceSchema]);

/** Returns the cards of those `listingIds` that are still published. */
async function listPublishedCards({ db }: Context, listingIds: string[]): Promise<ListingCard[]> {
  if (listingIds.length === 0) return [];
  const rows = await db
    .select({ card: listingCard })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(and(inArray(listings.id, listingIds), isListingPublished));
  return rows.map((row) => row.card);
}

async function queryMessages(
  context: Context,
  condition: SQL | undefined,
  ordering: SQL[],
): Promise<Message[]> {
  const rows = await context.db
    .select({ message: messages, offer: offers, meetup: meetups })
    .from(messages)
    .leftJoin(offers, eq(offers.id, messages.offerId))
    .leftJoin(meetups, eq(meetups.id, messages.meetupId))
    .where(condition)
    .orderBy(...ordering)
    .limit(PAGE_SIZE + 1);
  const listingCards = await listPublishedCards(
    context,
    rows.flatMap(({ message }) => message.listingId ?? []),
  );
  return rows.map(({ message, offer, meetup }) =>
    toMessage(message, {
      listing: listingCards.find((card) => card.id === message.listingId),
      offer: offer && toOffer(offer),
      meetup: meetup && toMeetup(meetup),
    }),
  );
}

/** Returns the newest `PAGE_SIZE + 1` messages of `threadId` that meet `condition`. */
export function selectMessages(
  context: Context,
  threadId: string,
  condition: SQL | undefined,
): Promise<Message[]> {
  const isSelected = and(eq(messages.threadId, threadId), condition);
  return queryMessages(context, isSelected, [desc(messages.sequence)]);
}

export async function listMessages(
  context: Context,
  user: SessionUser,
  threadId: string,
  cursor: string | undefined,
): Promise<Page<Message>> {
  const { thread } = await getVisibleMembership(context, user, threadId);
  const isBeforeCursor =
    cursor === undefined ? undefined : lt(messages.sequence, decodeCursor(cursor, cursorSchema)[0]);
  return buildPage(
    await selectMessages(context, thread.id, isBeforeCursor),
    (message) => message,
    (message) => [message.sequence],
  );
}

/** Lists the messages in every thread of `order`, newest first. The caller authorizes the read. */
export async function listOrderMessages(
  context: Context,
  order: OrderRow,
  cursor: string | undefined,
): Promise<Page<Message>> {
  const isSelected = and(
    isThreadOfOrder(messages.threadId, order),
    buildBeforeCursorCondition(cursor, messages.sentAt, messages.id),
  );
  return buildPage(
    await queryMessages(context, isSelected, [desc(messages.sentAt), desc(messages.id)]),
    (message) => message,
    (message) => [message.sentAt, message.id],
  );
}
