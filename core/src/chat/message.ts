import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common';
import { listingCardSchema } from '../listings';
import { photoSchema } from '../media';
import { meetupSchema } from './meetup';
import { offerSchema } from './offer';

/** Shown for an empty `body`, which the deletion of the sender's account leaves. */
export const DELETED_MESSAGE_TEXT = 'Message deleted';

/** A `notice` records the answer to an offer or a meet-up. */
export const MESSAGE_KINDS = ['text', 'photo', 'listing', 'offer', 'meetup', 'notice'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** The position of a message in its thread. The database counts from 1, without gaps. */
export const sequenceSchema = z.int32().min(0);

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  sequence: sequenceSchema,
  senderId: idSchema,
  /** The id that the sender's device assigned. Null for a message that the server wrote. */
  localId: idSchema.nullable(),
  kind: z.enum(MESSAGE_KINDS),
  /** The text, or for any other kind a one-line summary such as "Offered $35". */
  body: z.string(),
  photo: photoSchema.nullable(),
  /** Null once an attached listing is no longer published. */
  listing: listingCardSchema.nullable(),
  offer: offerSchema.nullable(),
  meetup: meetupSchema.nullable(),
  sentAt: timestampSchema,
});

export const messageBodySchema = createTextSchema({
  maxLength: 2000,
  requiredMessage: 'Write a message.',
  multiline: true,
});

export const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), body: messageBodySchema }),
  z.object({ kind: z.literal('photo'), photoId: idSchema }),
  z.object({ kind: z.literal('listing'), listingId: idSchema }),
]);

export type Message = z.infer<typeof messageSchema>;
export type MessageContent = z.infer<typeof messageContentSchema>;
