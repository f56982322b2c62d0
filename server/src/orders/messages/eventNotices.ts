import { ORDER_ROLES, type OrderActor } from '@quadside/core/orders';
import type { OrderEventRow } from '../tables';
import { buildNotice, type Notice, type NoticeTerms } from './notice';

function describeCancellation(actor: OrderActor, terms: NoticeTerms): string {
  if (actor === 'buyer' || actor === 'seller') return `${terms[actor]} cancelled the order.`;
  return actor === 'timer' ? "It wasn't picked up in time." : 'A moderator cancelled the order.';
}

/** Returns what to tell the parties about `event`. The party who caused it is filtered out later. */
export function listEventNotices({ action, actor }: OrderEventRow, terms: NoticeTerms): Notice[] {
  const { item, buyer, seller, dates, deadline, refundSentence, earningSentence } = terms;
  const actorName = actor === 'buyer' ? buyer : seller;
  const reason = `Reason: ${terms.decisionNote}`;
  const buildSharedNotices = (title: string, ...sentences: string[]) =>
    ORDER_ROLES.map((role) => buildNotice(role, title, ...sentences));
  const buildSettlementNotices = (title: string, summary: string, ...rest: string[]) => [
    buildNotice('buyer', title, summary, refundSentence, ...rest),
    buildNotice('seller', title, summary, earningSentence, ...rest),
  ];

  switch (action) {
    case 'pay':
      return [
        dates
          ? buildNotice('seller', `${buyer} booked ${item}`, `${dates}. Agree on a time to meet.`)
          : buildNotice('seller', `${buyer} ordered ${item}`, `Hand it over by ${deadline}.`),
      ];
    case 'refund_late_charge':
      return [
        buildNotice(
          'buyer',
          `Refunded: ${item}`,
          'Your payment arrived after checkout had ended.',
          refundSentence,
        ),
      ];
    case 'renew_code':
      return [buildNotice('buyer', `New pickup code: ${item}`, `Ask ${seller} for it at pickup.`)];
    case 'confirm_pickup':
      return dates
        ? [buildNotice('seller', `${buyer} picked up ${item}`, "Mark it returned when it's back.")]
        : [];
    case 'complete_sale':
      return [
        buildNotice(
          'seller',
          `${buyer} picked up ${item}`,
          'The order is complete.',
          earningSentence,
        ),
      ];
    case 'cancel':
      return buildSettlementNotices(`Cancelled: ${item}`, describeCancellation(actor, terms));
    case 'add_pickup_photos':
    case 'add_return_photos':
      return buildSharedNotices(`Photos added: ${item}`, `${actorName} recorded its condition.`);
    case 'claim_return':
      return [
        buildNotice(
          'seller',
          `${buyer} says they returned ${item}`,
          `Mark it returned, or open a dispute by ${deadline}. After that it counts as returned.`,
        ),
      ];
    case 'mark_returned':
    case 'accept_return':
      return buildSharedNotices(
        `Returned: ${item}`,
        `Unless a problem is reported by ${deadline}, the rental completes and any deposit goes back.`,
      );
    case 'release_deposit':
      return buildSettlementNotices(`Completed: ${item}`, 'The rental is complete.');
    case 'escalate_overdue':
      return buildSharedNotices(
        `Sent to a moderator: ${item}`,
        "The rental is overdue. If it's back, the owner can still mark it returned.",
      );
    case 'escalate_suspension':
      return buildSharedNotices(
        `Sent to a moderator: ${item}`,
        'A moderator will settle this rental. The payment stays held until then.',
      );
    case 'report_damage':
      return [
        buildNotice(
          'buyer',
          `Damage reported: ${item}`,
          `${seller} is claiming ${terms.claim} of your deposit. Accept the claim, or answer it for a moderator to decide.`,
        ),
      ];
    case 'open_dispute':
      return buildSharedNotices(
        `Dispute opened: ${item}`,
        `${actorName} asked a moderator to step in. Add your side on the order.`,
      );
    case 'answer_dispute':
      return buildSharedNotices(
        `Dispute answered: ${item}`,
        `${actorName} added their side. A moderator decides next.`,
      );
    case 'accept_claim':
      return buildSettlementNotices(`Claim accepted: ${item}`, `${buyer} accepted the claim.`);
    case 'withdraw_dispute':
      return buildSharedNotices(`Dispute withdrawn: ${item}`, 'The order carries on as before.');
    case 'decide_dismiss':
      return buildSharedNotices(
        `Dispute dismissed: ${item}`,
        'The order carries on as before.',
        reason,
      );
    case 'decide_split':
      return buildSettlementNotices(
        `Dispute settled: ${item}`,
        'A moderator settled the order.',
        reason,
      );
    case 'decide_refund':
      return buildSettlementNotices(
        `Dispute settled: ${item}`,
        'A moderator refunded the order in full.',
        reason,
      );
    case 'release_hold':
      return [];
  }
}
