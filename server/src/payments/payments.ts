import type { SavedCard } from '@quadside/core/payments';

export type { SavedCard };

export interface PaymentIntent {
  id: string;
  /** A decline returns the intent to `open`, so it can be confirmed again. */
  status: 'open' | 'processing' | 'succeeded' | 'cancelled';
  cents: number;
  /** The card of the latest confirmation. */
  card: SavedCard | null;
  /** The processor's user-facing message, if the latest confirmation was declined. */
  declineMessage: string | null;
}

/** A completed refund or payout. */
export interface Transfer {
  id: string;
  cents: number;
}

export interface PayoutAccount {
  id: string;
  payoutsEnabled: boolean;
}

interface Idempotent {
  /** A call repeated with the same key returns the first result and moves no more money. */
  idempotencyKey: string;
}

/**
 * The boundary to a payment processor. The entry point passes an implementation to `startServer`.
 * A rejected promise means that the outcome is unknown: the server then looks the operation up or
 * repeats it with the same idempotency key.
 */
export interface Payments {
  createIntent(
    orderId: string,
    details: Idempotent & { buyerId: string; cents: number; currency: string },
  ): Promise<PaymentIntent>;
  /**
   * Charges `cardId`, or declines it if it is not a saved card of the intent's buyer. An intent is
   * charged at most once, and never after `cancelIntent`.
   */
  confirm(intentId: string, details: Idempotent & { cardId: string }): Promise<PaymentIntent>;
  refund(
    orderId: string,
    cents: number,
    details: Idempotent & { intentId: string; currency: string },
  ): Promise<Transfer>;
  payout(
    sellerId: string,
    details: Idempotent & { orderId: string; cents: number; currency: string },
  ): Promise<Transfer>;

  getIntent(intentId: string): Promise<PaymentIntent>;
  findTransfer(idempotencyKey: string): Promise<Transfer | null>;
  /** Cancels an `open` intent. An intent in any other status is returned unchanged. */
  cancelIntent(intentId: string): Promise<PaymentIntent>;

  listCards(userId: string): Promise<SavedCard[]>;
  removeCard(userId: string, cardId: string): Promise<void>;
  /** Returns the URL of the processor's card form, which redirects to `returnUrl` when done. */
  createCardSetupLink(userId: string, returnUrl: string): Promise<string>;

  findPayoutAccount(sellerId: string): Promise<PayoutAccount | null>;
  /** Returns the URL of the processor's onboarding, which redirects to `returnUrl` when done. */
  createPayoutSetupLink(sellerId: string, returnUrl: string): Promise<string>;
}
