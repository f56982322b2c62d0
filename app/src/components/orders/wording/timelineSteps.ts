import {
  ORDER_TRANSITIONS,
  type OrderRecord,
  type OrderRole,
  RESPONSE_WINDOW_HOURS,
  type TimelineEvent,
} from '@quadside/core/orders';
import type { CampusFormat } from '../../../hooks/useCampusFormat';
import { formatLastDay } from './orderFields';

export interface TimelineStep {
  title: string;
  detail: string;
  state: 'done' | 'disputed' | 'reversed' | 'current' | 'upcoming';
}

/** `role` is the reader's. A moderator has none. */
export type TimelineOrder = OrderRecord & { role?: OrderRole };

type StepText = Omit<TimelineStep, 'state'>;

function getPartyName(order: TimelineOrder, role: OrderRole): string {
  return role === order.role ? 'you' : order[role].displayName;
}

function getEventState({ toStatus }: TimelineEvent): TimelineStep['state'] {
  if (toStatus === 'cancelled' || toStatus === 'refunded') return 'reversed';
  return toStatus === 'disputed' ? 'disputed' : 'done';
}

function describeActor(order: TimelineOrder, { action, actor }: TimelineEvent): string | undefined {
  if (action === 'pay') return 'receipt sent';
  if (actor === 'buyer' || actor === 'seller') return `by ${getPartyName(order, actor)}`;
  return actor === 'timer' ? 'automatic' : undefined;
}

function describeEvent(
  order: TimelineOrder,
  event: TimelineEvent,
  format: CampusFormat,
): TimelineStep {
  const isFreeReservation = event.action === 'pay' && order.totalCents === 0;
  const details = [format.formatTimestamp(event.createdAt), describeActor(order, event)];
  return {
    title: isFreeReservation ? 'Reserved' : ORDER_TRANSITIONS[event.action].label,
    detail: details.filter(Boolean).join(' · '),
    state: getEventState(event),
  };
}

function describeCompletion(order: TimelineOrder, deadline: string): string {
  if (order.kind === 'sale') {
    if (order.totalCents === 0) return 'Right after pickup';
    return order.role === 'seller'
      ? "You're paid at pickup"
      : `${order.seller.displayName} is paid at pickup`;
  }
  const time =
    order.status === 'returned' ? deadline : `${RESPONSE_WINDOW_HOURS} hours after return`;
  return order.depositCents > 0 ? `Deposit goes back ${time}` : time;
}

function listRemainingSteps(order: TimelineOrder, format: CampusFormat): StepText[] {
  const deadline = format.formatDeadline(order.deadlineAt);
  const timeoutResult = order.totalCents > 0 ? 'Refunded' : 'Cancelled';
  const pickupStep = {
    title: 'Pickup',
    detail: `${timeoutResult} if not picked up by ${deadline}`,
  };
  const returnStep = { title: 'Return', detail: `Due back ${formatLastDay(order)}` };
  const completionStep = { title: 'Completed', detail: describeCompletion(order, deadline) };

  switch (order.status) {
    case 'pending_payment':
      return [{ title: 'Payment', detail: `Held until ${deadline}` }];
    case 'paid':
      return order.kind === 'sale'
        ? [pickupStep, completionStep]
        : [pickupStep, returnStep, completionStep];
    case 'picked_up':
      return [returnStep, completionStep];
    case 'returned':
      return [completionStep];
    case 'disputed':
      return [{ title: 'Decision', detail: 'A moderator reads both sides' }];
    default:
      return [];
  }
}

/** Lists what has happened to `order`, then the steps that remain. */
export function listTimelineSteps(order: TimelineOrder, format: CampusFormat): TimelineStep[] {
  return [
    ...order.timeline.map((event) => describeEvent(order, event, format)),
    ...listRemainingSteps(order, format).map((step, index): TimelineStep => ({
      ...step,
      state: index === 0 ? 'current' : 'upcoming',
    })),
  ];
}
