import { describe, expect, it } from 'vitest';
import {
  computeOrderAmounts,
  computePickupDeadline,
  computeSplitFunds,
  findBookingError,
  getNextStatus,
  listAllowedActions,
  OPEN_ORDER_STATUSES,
  ORDER_ACTORS,
  ORDER_ROLES,
  type OrderState,
  pickupCodeSchema,
  previewSettlement,
} from '.';

const TIME_ZONE = 'America/Toronto';

function buildState(overrides: Partial<OrderState>): OrderState {
  const isRental = overrides.kind === 'rental';
  const dispute = { reason: 'other', openedBy: 'buyer', previousStatus: 'paid', statements: [] };
  return {
    depositCents: isRental ? 5000 : 0,
    startDate: isRental ? '2027-03-05' : null,
    endDate: isRental ? '2027-03-07' : null,
    today: '2027-03-05',
    deadline: 'running',
    isReturnClaimed: false,
    openDispute: overrides.status === 'disputed' ? dispute : undefined,
    history: [],
    ...overrides,
  };
}

describe('the order table', () => {
  const openStates = OPEN_ORDER_STATUSES.flatMap((status) => [
    { status, kind: 'sale', isReturnClaimed: false },
    { status, kind: 'rental', isReturnClaimed: false },
    { status, kind: 'rental', isReturnClaimed: true },
  ]);
  const storedOpenStates = openStates.filter(
    ({ kind, status }) => kind === 'rental' || status !== 'picked_up',
  );

  it.each(storedOpenStates)(
    'has a timer or a moderator for a $kind in $status (isReturnClaimed: $isReturnClaimed)',
    (overrides) => {
      const state = buildState({ ...overrides, deadline: 'passed' });
      const actor = state.status === 'disputed' ? 'moderator' : 'timer';
      const nextStatuses = listAllowedActions(state, actor).map((action) =>
        getNextStatus(state, action),
      );
      expect(nextStatuses).toHaveLength(actor === 'timer' ? 1 : 3);
      expect(nextStatuses).not.toContain(state.status);
    },
  );

  it('completes a picked-up sale without waiting for anyone', () => {
    const state = buildState({ kind: 'sale', status: 'picked_up' });
    expect(listAllowedActions(state, 'system')).toEqual(['complete_sale']);
  });

  it('gives neither party an action after the deadline', () => {
    const actions = openStates.flatMap((overrides) =>
      ORDER_ROLES.flatMap((role) =>
        listAllowedActions(buildState({ ...overrides, deadline: 'passed' }), role),
      ),
    );
    expect(actions).toEqual([]);
  });

  it('has no transition out of refunded', () => {
    const state = buildState({ kind: 'sale', status: 'refunded', deadline: 'none' });
    expect(ORDER_ACTORS.flatMap((actor) => listAllowedActions(state, actor))).toEqual([]);
  });
});

describe('findBookingError', () => {
  const rules = {
    today: '2027-03-01',
    minDays: 2,
    maxDays: 5,
    bookedRanges: [{ startDate: '2027-03-05', endDate: '2027-03-07' }],
    blockedDates: ['2027-03-20'],
  };

  it.each([
    ['2027-03-01', '2027-03-02'],
    ['2027-03-08', '2027-03-12'],
    ['2027-05-30', '2027-06-01'],
  ])('accepts %s to %s', (startDate, endDate) => {
    expect(findBookingError({ startDate, endDate }, rules)).toBeUndefined();
  });

  it.each([
    ['2027-03-03', '2027-03-02', 'before the first day'],
    ['2027-02-28', '2027-03-02', 'already passed'],
    ['2027-05-31', '2027-06-01', 'at most 90 days'],
    ['2027-03-02', '2027-03-02', 'at least 2 days'],
    ['2027-03-08', '2027-03-13', 'at most 5 days'],
    ['2027-03-04', '2027-03-05', 'taken'],
    ['2027-03-19', '2027-03-21', 'taken'],
  ])('refuses %s to %s with "%s"', (startDate, endDate, expectedText) => {
    expect(findBookingError({ startDate, endDate }, rules)).toContain(expectedText);
  });
});

it.each([
  ['a sale', undefined, '2027-02-08T17:00:00Z'],
  ['a short rental', { startDate: '2027-02-22', endDate: '2027-02-24' }, '2027-02-25T05:00:00Z'],
  ['a long rental', { startDate: '2027-02-10', endDate: '2027-02-24' }, '2027-02-17T05:00:00Z'],
])('computes the pickup deadline of %s paid on 1 February', (_name, range, expected) => {
  const paidAt = new Date('2027-02-01T17:00:00Z');
  expect(computePickupDeadline(paidAt, range, TIME_ZONE)).toEqual(new Date(expected));
});

it('previews what the seller would owe after a split of a paid-out sale', () => {
  const amounts = computeOrderAmounts({ unitPriceCents: 4000 });
  const order = { ...amounts, funds: computeSplitFunds(amounts, 0) };
  expect(previewSettlement(order, { type: 'split', refundCents: 1500 })).toMatchObject({
    refundedCents: 1500,
    sellerCents: 2500,
    feeCents: 200,
    clawbackCents: 1500,
  });
});

it.each(['482913', ' 482 913 ', '482-913'])('reads "%s" as the pickup code 482913', (text) => {
  expect(pickupCodeSchema.parse(text)).toBe('482913');
});
