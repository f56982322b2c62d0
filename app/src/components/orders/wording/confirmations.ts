import { type Order, type OrderAction, RESPONSE_WINDOW_HOURS } from '@quadside/core/orders';
import type { CampusFormat } from '../../../hooks/useCampusFormat';
import type { ConfirmOptions } from '../../ui';
import { getClaimCents, getPartner, joinSentences } from './orderFields';

/** Returns the question to ask before each action that cannot be undone. */
export function describeConfirmations(order: Order, { formatMoney }: CampusFormat) {
  const { role, totalCents, depositCents, itemCents } = order;
  const partnerName = getPartner(order).displayName;
  const claimCents = getClaimCents(order);
  const refundRecipient = role === 'buyer' ? 'You get' : `${partnerName} gets`;

  return {
    cancel: {
      title: 'Cancel this order?',
      message: joinSentences(
        totalCents > 0 && `${refundRecipient} the full ${formatMoney(totalCents)} back.`,
        role === 'buyer'
          ? 'If you already have the item, confirm pickup instead.'
          : "Cancel only if you haven't handed the item over.",
      ),
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep order',
      isDestructive: true,
    },
    mark_returned: {
      title: 'Do you have it back?',
      message: `You then have ${RESPONSE_WINDOW_HOURS} hours to check it before the rental completes.`,
      confirmLabel: "Yes, it's back",
      cancelLabel: 'Not yet',
    },
    claim_return: {
      title: 'Did you give it back?',
      message: `We'll ask ${partnerName} to confirm. If they don't answer in time, it counts as returned.`,
      confirmLabel: 'Yes, I returned it',
      cancelLabel: 'Not yet',
    },
    release_deposit: {
      title: 'Is everything fine?',
      message: joinSentences(
        depositCents > 0 &&
          `${partnerName} gets the ${formatMoney(depositCents)} deposit back now.`,
        itemCents > 0 && `You're paid ${formatMoney(itemCents)}.`,
        "You can't report a problem afterwards.",
      ),
      confirmLabel: 'Yes, all good',
      cancelLabel: 'Not yet',
    },
    accept_claim: {
      title: `Accept the ${formatMoney(claimCents)} claim?`,
      message: joinSentences(
        `${partnerName} gets ${formatMoney(claimCents)} from your deposit.`,
        claimCents < depositCents &&
          `The other ${formatMoney(depositCents - claimCents)} comes back to you.`,
        'This settles the rental.',
      ),
      confirmLabel: 'Accept and settle',
      cancelLabel: 'Not now',
    },
    withdraw_dispute: {
      title: claimCents > 0 ? 'Withdraw your claim?' : 'Withdraw your dispute?',
      message:
        "The order carries on from where it was, and you can't raise this again at this step.",
      confirmLabel: 'Yes, withdraw it',
      cancelLabel: 'Keep it open',
      isDestructive: true,
    },
  } satisfies Partial<Record<OrderAction, ConfirmOptions>>;
}
