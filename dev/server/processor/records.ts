import type { TransferKind } from '@quadside/core/payments';
import type {
  PaymentIntent,
  PayoutAccount,
  SavedCard,
  Transfer,
} from '@quadside/server/payments/payments';

export const CARD_BEHAVIORS = ['succeeds', 'declines', 'slow'] as const;
export type CardBehavior = (typeof CARD_BEHAVIORS)[number];

interface CardRecord extends SavedCard {
  behavior: CardBehavior;
}

export interface IntentRecord extends PaymentIntent {
  orderId: string;
  buyerId: string;
  refundedCents: number;
  /** The epoch time at which a `processing` intent succeeds. */
  settlesAtMs: number | null;
}

export interface TransferRecord extends Transfer {
  kind: TransferKind;
  orderId: string;
  recipientId: string;
}

/** A keyed collection. `set` is visible to `get` at once, and resolves when the write is durable. */
interface Collection<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): Promise<void>;
  values(): Iterable<Value>;
}

type CollectionFactory = <Value>(name: string) => Collection<Value>;

export function createMemoryCollection<Value>(entries: [string, Value][] = []): Collection<Value> {
  const valueByKey = new Map(entries);
  return {
    get: (key) => valueByKey.get(key),
    set: async (key, value) => void valueByKey.set(key, value),
    values: () => valueByKey.values(),
  };
}

export type ProcessorRecords = ReturnType<typeof createRecords>;

/** Returns the processor's own records. By default they are kept in memory only. */
export function createRecords(openCollection: CollectionFactory = () => createMemoryCollection()) {
  return {
    cardsByUserId: openCollection<CardRecord[]>('cards'),
    payoutAccountByUserId: openCollection<PayoutAccount>('payout_accounts'),
    intentById: openCollection<IntentRecord>('intents'),
    intentReplyByKey: openCollection<PaymentIntent>('intent_replies'),
    transferByKey: openCollection<TransferRecord>('transfers'),
  };
}
