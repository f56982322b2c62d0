import { z } from 'zod';
import { defineClientEvent, idSchema } from '../common';
import { type Message, messageContentSchema, messageSchema, sequenceSchema } from './message';

const outgoingMessageSchema = z.object({
  threadId: idSchema,
  /** Sending a `localId` again returns the stored message instead of adding another. */
  localId: idSchema,
  content: messageContentSchema,
});

const readMarkSchema = z.object({ threadId: idSchema, userId: idSchema, sequence: sequenceSchema });

export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;
export type ReadMark = z.infer<typeof readMarkSchema>;

export const chatEvents = {
  sendMessage: defineClientEvent({
    name: 'message.send',
    payload: outgoingMessageSchema,
    response: messageSchema,
  }),
  markRead: defineClientEvent({
    name: 'read.mark',
    payload: readMarkSchema.omit({ userId: true }),
    response: readMarkSchema,
  }),
};

/** Each is sent to the two members of the thread only. */
export interface ChatServerEvents {
  'message.new': Message;
  'read.mark': ReadMark;
  /** An offer or a meet-up of the thread changed, so the client refetches the thread. */
  'thread.update': { threadId: string };
}
