import type { TransferKind } from '@quadside/core/payments';
import type {
  PaymentIntent,
  Payments,
  PayoutAccount,
  SavedCard,
  Transfer,
} from '@quadside/server/payments/payments';
import { randomUUID } from 'node:crypto';
import {
  type CardBehavior,
  createRecords,
  type IntentRecord,
  type ProcessorRecords,
  type TransferRecord,
} from './records';
import { DECLINE_MESSAGE, SLOW_CARD_DELAY_MS, TEST_CARDS } from './testCards';

interface ProcessorOptions {
  /** The origin of the processor's card and payout pages. */
  pagesUrl: string;
  records?: ProcessorRecords;
  slowCardDelayMs?: number;
}

/** What a link to one of the processor's pages stands for. */
interface SetupSession {
  userId: string;
  returnUrl: string;
}

const generateId = (prefix: string) => `${prefix}_${randomUUID()}`;
const toSavedCard = ({ id, brand, last4 }: SavedCard): SavedCard => ({ id, brand, last4 });
const toTransfer = ({ id, cents }: Transfer): Transfer => ({ id, cents });

function toPaymentIntent({ id, status, cents, card, declineMessage }: IntentRecord): PaymentIntent {
  return { id, status, cents, card, declineMessage };
}

export type Processor = ReturnType<typeof createProcessor>;

/**
 * Creates a payment processor that moves no real money. Each operation reads and writes its records
 * before its first `await`, which makes it atomic.
 */
export function createProcessor({
  pagesUrl,
  records = createRecords(),
  slowCardDelayMs = SLOW_CARD_DELAY_MS,
}: ProcessorOptions) {
  const setupSessionByToken = new Map<string, SetupSession>();
  const failingTransferKinds = new Set<TransferKind>();
  const listCardRecords = (userId: string) => records.cardsByUserId.get(userId) ?? [];

  /** A slow payment settles by elapsed time, so it also settles while the processor is stopped. */
  function readIntent(intentId: string): IntentRecord {
    const intent = records.intentById.get(intentId);
    if (!intent) throw new Error(`Unknown intentId ${intentId}`);
    const hasSettled = intent.settlesAtMs !== null && intent.settlesAtMs <= Date.now();
    return hasSettled ? { ...intent, status: 'succeeded', settlesAtMs: null } : intent;
  }

  async function writeIntentOnce(idempotencyKey: string, buildIntent: () => IntentRecord) {
    const firstReply = records.intentReplyByKey.get(idempotencyKey);
    if (firstReply) return firstReply;
    const intent = buildIntent();
    const reply = toPaymentIntent(intent);
    await Promise.all([
      records.intentById.set(intent.id, intent),
      records.intentReplyByKey.set(idempotencyKey, reply),
    ]);
    return reply;
  }

  function chargeCard(intent: IntentRecord, cardId: string): IntentRecord {
    if (intent.status !== 'open') return intent;
    const card = listCardRecords(intent.buyerId).find(({ id }) => id === cardId);
    if (!card) return { ...intent, card: null, declineMessage: 'That card is no longer saved.' };

    const attempt = { ...intent, card: toSavedCard(card), declineMessage: null };
    switch (card.behavior) {
      case 'succeeds':
        return { ...attempt, status: 'succeeded' };
      case 'declines':
        return { ...attempt, declineMessage: DECLINE_MESSAGE };
      case 'slow':
        return { ...attempt, status: 'processing', settlesAtMs: Date.now() + slowCardDelayMs };
    }
  }

  function buildTransfer(details: Omit<TransferRecord, 'id'>): TransferRecord {
    if (failingTransferKinds.has(details.kind)) throw new Error(`The ${details.kind} failed`);
    if (!Number.isInteger(details.cents) || details.cents <= 0)
      throw new Error(`Expected a positive integer for cents, received ${details.cents}`);
    return { ...details, id: generateId(details.kind) };
  }

  function createSetupLink(path: string, session: SetupSession): string {
    const token = randomUUID();
    setupSessionByToken.set(token, session);
    return `${pagesUrl}/${path}/${token}`;
  }

  const payments: Payments = {
    createIntent: (orderId, { idempotencyKey, buyerId, cents }) =>
      writeIntentOnce(idempotencyKey, () => ({
        id: generateId('intent'),
        status: 'open',
        orderId,
        buyerId,
        cents,
        refundedCents: 0,
        card: null,
        declineMessage: null,
        settlesAtMs: null,
      })),

    confirm: (intentId, { idempotencyKey, cardId }) =>
      writeIntentOnce(idempotencyKey, () => chargeCard(readIntent(intentId), cardId)),

    getIntent: async (intentId) => toPaymentIntent(readIntent(intentId)),

    async cancelIntent(intentId) {
      const intent = readIntent(intentId);
      if (intent.status === 'open')
        await records.intentById.set(intentId, { ...intent, status: 'cancelled' });
      return toPaymentIntent(readIntent(intentId));
    },

    async refund(orderId, cents, { idempotencyKey, intentId }) {
      const firstTransfer = records.transferByKey.get(idempotencyKey);
      if (firstTransfer) return toTransfer(firstTransfer);

      const intent = readIntent(intentId);
      const refundedCents = intent.refundedCents + cents;
      if (intent.status !== 'succeeded' || refundedCents > intent.cents)
        throw new Error(`A refund of ${cents} cents exceeds what remains of intent ${intentId}`);
      const transfer = buildTransfer({
        kind: 'refund',
        orderId,
        cents,
        recipientId: intent.buyerId,
      });
      await Promise.all([
        records.transferByKey.set(idempotencyKey, transfer),
        records.intentById.set(intentId, { ...intent, refundedCents }),
      ]);
      return toTransfer(transfer);
    },

    async payout(sellerId, { idempotencyKey, orderId, cents }) {
      const firstTransfer = records.transferByKey.get(idempotencyKey);
      if (firstTransfer) return toTransfer(firstTransfer);

      const transfer = buildTransfer({ kind: 'payout', orderId, cents, recipientId: sellerId });
      await records.transferByKey.set(idempotencyKey, transfer);
      return toTransfer(transfer);
    },

    async findTransfer(idempotencyKey) {
      const transfer = records.transferByKey.get(idempotencyKey);
      return transfer ? toTransfer(transfer) : null;
    },

    listCards: async (userId) => listCardRecords(userId).map(toSavedCard),
    removeCard: (userId, cardId) =>
      records.cardsByUserId.set(
        userId,
        listCardRecords(userId).filter(({ id }) => id !== cardId),
      ),
    createCardSetupLink: async (userId, returnUrl) =>
      createSetupLink('cards', { userId, returnUrl }),

    findPayoutAccount: async (sellerId) => records.payoutAccountByUserId.get(sellerId) ?? null,
    createPayoutSetupLink: async (userId, returnUrl) =>
      createSetupLink('payouts', { userId, returnUrl }),
  };

  /** Saves the test card that has `behavior`, as the user's first card. */
  async function addCard(userId: string, behavior: CardBehavior = 'succeeds'): Promise<SavedCard> {
    const { brand, last4 } = TEST_CARDS[behavior];
    const cards = listCardRecords(userId);
    const card = cards.find((saved) => saved.behavior === behavior) ?? {
      id: generateId('card'),
      brand,
      last4,
      behavior,
    };
    await records.cardsByUserId.set(userId, [card, ...cards.filter((saved) => saved !== card)]);
    return toSavedCard(card);
  }

  async function enablePayouts(userId: string): Promise<PayoutAccount> {
    const id = records.payoutAccountByUserId.get(userId)?.id ?? generateId('account');
    const account = { id, payoutsEnabled: true };
    await records.payoutAccountByUserId.set(userId, account);
    return account;
  }

  return {
    payments,
    records,
    setupSessionByToken,
    /** Transfers of these kinds are rejected, and move no money. */
    failingTransferKinds,
    readIntent,
    addCard,
    enablePayouts,
  };
}
