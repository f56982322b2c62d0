import type { ListingCard } from '@quadside/core/listings';
import { getStorageEntry } from './deviceStorage';

/** A photo is queued by its local URI, and uploaded when it reaches the head of the queue. */
export type OutboxContent =
  | { kind: 'text'; body: string }
  | { kind: 'photo'; uri: string }
  | { kind: 'listing'; listing: ListingCard };

/** A message that the server has not acknowledged. */
export interface OutboxEntry {
  localId: string;
  threadId: string;
  content: OutboxContent;
  /** Set when the message was refused. The entry is then skipped until the user retries it. */
  errorMessage?: string;
}

export interface StoredOutbox {
  /** In sending order. */
  entries: OutboxEntry[];
  /** The unsent text of each composer, by thread id. */
  drafts: Record<string, string | undefined>;
}

export async function readOutbox(userId: string): Promise<StoredOutbox> {
  const outbox = await getStorageEntry<StoredOutbox>('chatOutbox', userId).read();
  return outbox ?? { entries: [], drafts: {} };
}

export function writeOutbox(userId: string, outbox: StoredOutbox): Promise<void> {
  return getStorageEntry('chatOutbox', userId).write(outbox);
}
