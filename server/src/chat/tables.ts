import {
  MEETUP_PURPOSES,
  MEETUP_STATUSES,
  MESSAGE_KINDS,
  OFFER_STATUSES,
} from '@quadside/core/chat';
import type { Photo } from '@quadside/core/media';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../accounts/tables';
import { housingListings } from '../housing/tables';
import { listings } from '../listings/tables';
import { orders } from '../orders/tables';
import { createIdColumn, createTimestampColumn } from '../platform/columns';
import { requests } from '../requests/tables';

export const messageKind = pgEnum('message_kind', MESSAGE_KINDS);
export const offerStatus = pgEnum('offer_status', OFFER_STATUSES);
export const meetupPurpose = pgEnum('meetup_purpose', MEETUP_PURPOSES);
export const meetupStatus = pgEnum('meetup_status', MEETUP_STATUSES);

/** A conversation between the owner of one post and one other member. */
export const threads = pgTable(
  'threads',
  {
    id: createIdColumn(),
    listingId: uuid().references(() => listings.id),
    housingId: uuid().references(() => housingListings.id),
    requestId: uuid().references(() => requests.id),
    ownerId: createUserIdColumn(),
    inquirerId: createUserIdColumn(),
    /** The sequence of the newest message, or 0. */
    lastSequence: integer().notNull().default(0),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.listingId, table.inquirerId),
    uniqueIndex().on(table.housingId, table.inquirerId),
    uniqueIndex().on(table.requestId, table.inquirerId),
    check('threads_one_post', sql`num_nonnulls(listing_id, housing_id, request_id) = 1`),
  ],
);

function createThreadIdColumn() {
  return uuid()
    .notNull()
    .references(() => threads.id);
}

/** One member's view of a thread. Each thread has two rows. */
export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: createThreadIdColumn(),
    userId: createUserIdColumn(),
    otherUserId: createUserIdColumn(),
    readSequence: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
    /** The sort key of the Inbox. Null while the thread is empty. */
    lastMessageAt: createTimestampColumn(),
    /** When to email the unread messages. Null once they are read or emailed. */
    emailDueAt: createTimestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.userId] }),
    index().on(table.userId, table.lastMessageAt, table.threadId),
    index()
      .on(table.emailDueAt)
      .where(sql`email_due_at is not null`),
  ],
);

export const offers = pgTable(
  'offers',
  {
    id: createIdColumn(),
    threadId: createThreadIdColumn(),
    senderId: createUserIdColumn(),
    amountCents: integer().notNull(),
    counteredCents: integer(),
    status: offerStatus().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** Set on acceptance. */
    expiresAt: createTimestampColumn(),
  },
  (table) => [index().on(table.threadId, table.status)],
);

export const meetups = pgTable(
  'meetups',
  {
    id: createIdColumn(),
    threadId: createThreadIdColumn(),
    /** Null when it was proposed before payment. It then belongs to the next order that is paid. */
    orderId: uuid().references(() => orders.id),
    proposerId: createUserIdColumn(),
    purpose: meetupPurpose().notNull(),
    status: meetupStatus().notNull(),
    startsAt: createTimestampColumn().notNull(),
    spot: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    /** Set while the meet-up is agreed and its reminder has not been sent. */
    reminderDueAt: createTimestampColumn(),
  },
  (table) => [
    index().on(table.threadId, table.status),
    index()
      .on(table.reminderDueAt)
      .where(sql`reminder_due_at is not null`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: createIdColumn(),
    threadId: createThreadIdColumn(),
    sequence: integer().notNull(),
    senderId: createUserIdColumn(),
    localId: uuid(),
    kind: messageKind().notNull(),
    body: text().notNull(),
    photo: jsonb().$type<Photo>(),
    listingId: uuid().references(() => listings.id),
    offerId: uuid().references(() => offers.id),
    meetupId: uuid().references(() => meetups.id),
    sentAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.threadId, table.sequence),
    uniqueIndex().on(table.senderId, table.threadId, table.localId),
    index()
      .on(table.listingId, table.threadId)
      .where(sql`listing_id is not null`),
  ],
);

export type ThreadRow = typeof threads.$inferSelect;
export type OfferRow = typeof offers.$inferSelect;
export type MeetupRow = typeof meetups.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
