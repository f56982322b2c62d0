import { DAY_MS, MINUTE_MS } from '@quadside/core/common';
import { computeHeldFunds, computeOrderAmounts, NO_FUNDS, type Order } from '@quadside/core/orders';
import { buildMember, buildPhoto } from './builders';

export const ORDER_ID = 'order-1';

/** The fields that turn an order into three days at $10, with a $50 deposit. */
export const RENTAL_FIELDS = {
  kind: 'rental',
  startDate: '2027-03-12',
  endDate: '2027-03-14',
  unitPriceCents: 1000,
  ...computeOrderAmounts({ unitPriceCents: 1000, dayCount: 3, depositCents: 5000 }),
};

export function getTimestampIn(durationMs: number): string {
  return new Date(Date.now() + durationMs).toISOString();
}

/** Builds a paid $40 sale, as its buyer reads it. */
export function buildOrder(overrides = {}): Order {
  const amounts = computeOrderAmounts({ unitPriceCents: 4000 });
  const now = getTimestampIn(0);
  return {
    ...amounts,
    id: ORDER_ID,
    number: 'Q-100042',
    listingId: 'listing-1',
    kind: 'sale',
    status: 'paid',
    role: 'buyer',
    actions: [],
    title: 'Calculus, 9th ed.',
    description: 'No highlighting.',
    photos: [buildPhoto()],
    meetSpot: { label: 'Main library', lat: 44.2284, lng: -76.4962 },
    buyer: buildMember({ displayName: 'Priya Nair' }),
    seller: buildMember({ displayName: 'Marcus Osei' }),
    startDate: null,
    endDate: null,
    unitPriceCents: 4000,
    funds: computeHeldFunds({ ...amounts, ...overrides }),
    deadlineAt: getTimestampIn(7 * DAY_MS),
    createdAt: now,
    paidAt: now,
    pickedUpAt: null,
    returnClaimedAt: null,
    returnedAt: null,
    completedAt: null,
    isOverdue: false,
    isItemOverdueElsewhere: false,
    isPaymentProcessing: false,
    declineMessage: null,
    pickupCode: null,
    pickupAttemptsLeft: 5,
    card: { brand: 'Visa', last4: '4242' },
    timeline: [],
    disputes: [],
    conditionReports: [],
    transfers: [],
    receipts: [],
    ...overrides,
  };
}

export function buildUnpaidOrder(overrides = {}): Order {
  return buildOrder({
    status: 'pending_payment',
    actions: ['pay', 'release_hold'],
    funds: NO_FUNDS,
    deadlineAt: getTimestampIn(15 * MINUTE_MS),
    paidAt: null,
    card: null,
    ...overrides,
  });
}
