import { type Meetup, type Message, type Offer, sequenceSchema } from '@quadside/core/chat';
import { type Page, PAGE_SIZE } from '@quadside/core/common';
import type { ListingCard } from '@quadside/core/listings';
import { and, desc, eq, inArray, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { SessionUser } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { listingCardColumns } from '../listings/listingCard';
import { listings } from '../listings/tables';
import type { OrderRow } from '../orders/tables';
import { buildBeforeCursorCondition, buildPage, decodeCursor } from '../platform/cursor';
import { getVisibleMembership } from './membership';
import {
  type MeetupRow,
  meetups,
  type MessageRow,
  messages,
  type OfferRow,
  offers,
} from './tables';
import { isThreadOfOrder } from './threadOrders';

const cursorSchema = z.tuple([sequenceSchema]);

export type MessageCards = Partial<Pick<Message, 'listing' | 'offer' | 'meetup'>>;

export function toOffer(row: OfferRow): Offer {
  const { id, senderId, amountCents, counteredCents, status } = row;
  const expiresAt = row.expiresAt?.toISOString() ?? null;
  return { id, senderId, amountCents, counteredCents, status, expiresAt };
}

export function toMeetup(row: MeetupRow): Meetup {
  const { id, proposerId, purpose, status, spot } = row;
  return { id, proposerId, purpose, status, spot, startsAt: row.startsAt.toISOString() };
}

export function toMessage(
  { listingId, offerId, meetupId, sentAt, ...fields }: MessageRow,
  { listing = null, offer = null, meetup = null }: MessageCards,
): Message {
  return { ...fields, listing, offer, meetup, sentAt: sentAt.toISOString() };
}

/** Returns the cards of those `listingIds` that are still published. */
async function listPublishedCards({ db }: Context, listingIds: string[]): Promise<ListingCard[]> {
  if (listingIds.length === 0) return [];
  return db
    .select(listingCardColumns)
    .from(listings)
    .innerJoin(users, eq(users.id, listings.ownerId))
    .where(
      and(
        inArray(listings.id, listingIds),
        inArray(listings.status, ['active', 'reserved', 'sold']),
      ),
    );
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
