import type { DateRange } from '@quadside/core/common';
import type { ListingStatus } from '@quadside/core/listings';
import type { Photo } from '@quadside/core/media';
import {
  computeHeldFunds,
  computePickupDeadline,
  computeRefundedFunds,
  computeResponseDeadline,
  computeResumedDeadline,
  computeReturnDeadline,
  computeSplitFunds,
  type DisputeOutcome,
  findRentalRange,
  type OrderAction,
  type OrderActor,
  PICKUP_CODE_LENGTH,
} from '@quadside/core/orders';
import { generateDigitCode } from '../../platform/tokens';
import type { LoadedOrder } from '../reads/loadOrder';
import type { disputes, OrderEventRow, OrderRow, orders } from '../tables';
import { getOpenDispute } from './orderState';

export type OrderChanges = Partial<typeof orders.$inferInsert>;

type NewDispute = Pick<
  typeof disputes.$inferInsert,
  'reason' | 'openedBy' | 'claimCents' | 'statements'
>;

/** The input of a transition that cannot be derived from the order. */
export interface TransitionDetails {
  changes?: OrderChanges;
  newDispute?: NewDispute;
  conditionPhotos?: Photo[];
  /** Overrides the refund on completion, which is the deposit by default. */
  refundCents?: number;
  decisionNote?: string;
}

export interface TransitionRequest extends TransitionDetails {
  action: OrderAction;
  actor: OrderActor;
}

/** What a transition writes besides the new status and the timeline event. */
export interface Effects {
  changes?: OrderChanges;
  receipt?: NonNullable<OrderEventRow['receipt']>;
  saleListingStatus?: ListingStatus;
  newDispute?: NewDispute;
  disputeOutcome?: DisputeOutcome;
}

function getRentalRange(order: OrderRow): DateRange {
  const range = findRentalRange(order);
  if (!range) throw new Error(`Order ${order.id} is not a rental`);
  return range;
}

function buildCompletion(order: OrderRow, now: Date, refundCents = order.depositCents): Effects {
  return {
    changes: { completedAt: order.completedAt ?? now, deadlineAt: null },
    receipt: { kind: 'completed', funds: computeSplitFunds(order, refundCents) },
    saleListingStatus: 'sold',
  };
}

function buildResumption(order: LoadedOrder, now: Date, disputeOutcome: DisputeOutcome): Effects {
  const { previousDeadlineAt, previousStatus, openedAt } = getOpenDispute(order);
  // Until its return, a rental's deadlines follow the booked dates, which a dispute does not move.
  const followsBookedDates = order.kind === 'rental' && previousStatus !== 'returned';
  const pausedMs = followsBookedDates ? 0 : now.getTime() - openedAt.getTime();
  const deadlineAt = computeResumedDeadline(now, previousDeadlineAt, pausedMs);
  return { changes: { deadlineAt }, disputeOutcome };
}

export function computeEffects(order: LoadedOrder, request: TransitionRequest, now: Date): Effects {
  const getReturnDeadline = () => computeReturnDeadline(now, getRentalRange(order), order.timeZone);

  switch (request.action) {
    case 'pay':
      return {
        changes: {
          paidAt: now,
          pickupCode: generateDigitCode(PICKUP_CODE_LENGTH),
          deadlineAt: computePickupDeadline(now, findRentalRange(order), order.timeZone),
        },
        receipt: { kind: 'paid', funds: computeHeldFunds(order) },
        saleListingStatus: 'reserved',
      };
    case 'release_hold':
      // The intent may still be charged, so it is checked until the processor gives a final status.
      return { changes: { deadlineAt: null, paymentCheckAt: order.paymentIntentId ? now : null } };
    case 'refund_late_charge':
      return {
        changes: { paidAt: now },
        receipt: { kind: 'cancelled', funds: computeRefundedFunds(order) },
      };
    case 'cancel':
      return {
        changes: { deadlineAt: null },
        receipt: { kind: 'cancelled', funds: computeRefundedFunds(order) },
        saleListingStatus: 'active',
      };
    case 'confirm_pickup':
      return {
        changes: {
          pickedUpAt: now,
          deadlineAt: order.kind === 'rental' ? getReturnDeadline() : null,
        },
      };
    case 'complete_sale':
      return {
        ...buildCompletion(order, now),
        changes: { completedAt: now, deadlineAt: computeResponseDeadline(now) },
      };
    case 'claim_return':
      return { changes: { returnClaimedAt: now, deadlineAt: getReturnDeadline() } };
    case 'mark_returned':
    case 'accept_return':
      return {
        changes: { returnedAt: now, deadlineAt: computeResponseDeadline(now) },
        disputeOutcome: order.status === 'disputed' ? 'returned' : undefined,
      };
    case 'release_deposit':
      return buildCompletion(order, now);
    case 'escalate_overdue':
      return { changes: { deadlineAt: null }, newDispute: { reason: 'overdue', statements: [] } };
    case 'escalate_suspension':
      return {
        changes: { deadlineAt: null },
        newDispute: { reason: 'suspension', statements: [] },
      };
    case 'open_dispute':
    case 'report_damage':
      return { changes: { deadlineAt: null }, newDispute: request.newDispute };
    case 'withdraw_dispute':
      return buildResumption(order, now, 'withdrawn');
    case 'decide_dismiss':
      return buildResumption(order, now, 'dismissed');
    case 'accept_claim':
      return { ...buildCompletion(order, now, request.refundCents), disputeOutcome: 'accepted' };
    case 'decide_split':
      return { ...buildCompletion(order, now, request.refundCents), disputeOutcome: 'split' };
    case 'decide_refund':
      return {
        receipt: { kind: 'refunded', funds: computeRefundedFunds(order) },
        saleListingStatus: 'draft',
        disputeOutcome: 'refunded',
      };
    case 'renew_code':
    case 'add_pickup_photos':
    case 'add_return_photos':
    case 'answer_dispute':
      return {};
  }
}
