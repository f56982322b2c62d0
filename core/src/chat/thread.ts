import { z } from 'zod';
import { memberSummarySchema } from '../accounts';
import { createTextSchema, idSchema, pageQuerySchema, timestampSchema } from '../common';
import { photoSchema } from '../media';
import { meetupPlanSchema } from './meetup';
import { MESSAGE_KINDS, sequenceSchema } from './message';
import { offerSchema } from './offer';

export const INBOX_SEARCH_MAX_LENGTH = 80;

export const INBOX_FILTERS = ['all', 'unread', 'buying', 'selling', 'housing'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

export const inboxQuerySchema = pageQuerySchema.extend({
  filter: z.enum(INBOX_FILTERS).default('all'),
  /** Matches the other member's name or the title of the post. */
  search: createTextSchema({ maxLength: INBOX_SEARCH_MAX_LENGTH }).default(''),
});

/** The record that a thread is opened from. An order leads to its buyer's thread on the listing. */
export const threadTargetSchema = z.union([
  z.strictObject({ listingId: idSchema }),
  z.strictObject({ orderId: idSchema }),
  z.strictObject({ housingId: idSchema }),
  z.strictObject({ requestId: idSchema }),
]);

/** The current state of the post that a thread is about. */
const threadSubjectSchema = z.object({
  type: z.enum(['sale', 'rental', 'housing', 'request']),
  id: idSchema,
  title: z.string(),
  photo: photoSchema.nullable(),
  /** The sale price, daily rate, monthly rent or maximum budget. */
  priceCents: z.int().nullable(),
  status: z.enum(['available', 'reserved', 'sold', 'taken', 'closed', 'removed']),
});

const threadBaseSchema = z.object({
  id: idSchema,
  subject: threadSubjectSchema,
  otherMember: memberSummarySchema,
  /** True when the reader owns the post. */
  isOwner: z.boolean(),
});

export const threadSummarySchema = threadBaseSchema.extend({
  unreadCount: z.int(),
  lastMessage: z.object({
    kind: z.enum(MESSAGE_KINDS),
    body: z.string(),
    senderId: idSchema,
    sentAt: timestampSchema,
  }),
});

export const threadSchema = threadBaseSchema.extend({
  readSequence: sequenceSchema,
  otherReadSequence: sequenceSchema,
  pendingOffer: offerSchema.nullable(),
  agreedPrice: z.object({ amountCents: z.int(), expiresAt: timestampSchema }).nullable(),
  /** The paid order between the two members on this listing that is open, or else the latest. */
  order: z.object({ id: idSchema, isOpen: z.boolean() }).nullable(),
  /** Null when there is nothing to hand over. */
  meetupPlan: meetupPlanSchema.nullable(),
});

export type InboxQuery = z.infer<typeof inboxQuerySchema>;
export type ThreadTarget = z.infer<typeof threadTargetSchema>;
export type ThreadSubject = z.infer<typeof threadSubjectSchema>;
export type ThreadSummary = z.infer<typeof threadSummarySchema>;
export type Thread = z.infer<typeof threadSchema>;

/** Returns the asking price if `subject` takes offers: an available sale that is not free. */
export function findNegotiablePriceCents(subject: ThreadSubject): number | undefined {
  const isForSale = subject.type === 'sale' && subject.status === 'available';
  return isForSale && subject.priceCents ? subject.priceCents : undefined;
}
