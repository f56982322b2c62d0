import type { CardBehavior } from './records';

export const DECLINE_MESSAGE = 'Your card was declined. Try another card.';
export const SLOW_CARD_DELAY_MS = 6_000;

interface TestCard {
  brand: string;
  last4: string;
  description: string;
}

export const TEST_CARDS: Record<CardBehavior, TestCard> = {
  succeeds: { brand: 'Visa', last4: '4242', description: 'Every payment succeeds' },
  declines: { brand: 'Visa', last4: '0002', description: 'Every payment is declined' },
  slow: {
    brand: 'Mastercard',
    last4: '4444',
    description: `Every payment succeeds after ${SLOW_CARD_DELAY_MS / 1000} seconds`,
  },
};
