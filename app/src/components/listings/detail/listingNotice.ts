import type { Account } from '@quadside/core/accounts';
import { isFreeListing, type ListingDetail } from '@quadside/core/listings';
import type { BannerProps } from '../../ui';

type Notice = BannerProps & { ownerMessage: string };

const NOTICES = {
  hidden: {
    tone: 'danger',
    icon: 'eye-off-outline',
    title: 'A moderator hid this listing',
    ownerMessage: "Only you can see it, and it can't be published again.",
  },
  sold: {
    tone: 'muted',
    icon: 'checkmark-done-outline',
    title: 'Sold',
    message: 'This item has found a new home.',
    ownerMessage: 'The order and its receipt are under Me.',
  },
  reserved: {
    tone: 'warning',
    icon: 'lock-closed-outline',
    title: 'Reserved',
    message: 'Someone has paid for this. Tap the heart to hear if it comes back.',
    ownerMessage: 'It has been paid for. Open the order to arrange the pickup.',
  },
  held: {
    tone: 'warning',
    icon: 'time-outline',
    title: 'Someone is checking out',
    message: "If they don't pay, it will be available again in a few minutes.",
    ownerMessage: "We'll tell you as soon as they pay.",
  },
  overdue: {
    tone: 'warning',
    icon: 'alert-circle-outline',
    title: 'Not back from its last rental',
    message: 'It can be booked again once it has been returned.',
    ownerMessage: 'It takes no new bookings until you mark it returned.',
  },
  paymentsUnavailable: {
    tone: 'warning',
    icon: 'card-outline',
    title: 'Paying in the app is turned off',
    message: 'You can still send a message.',
    ownerMessage: 'People can message you, but they can only order free items.',
  },
} satisfies Record<string, Notice>;

function findNotice(listing: ListingDetail, account: Account): Notice | undefined {
  const { status } = listing;
  if (status === 'hidden' || status === 'sold' || status === 'reserved') return NOTICES[status];
  if (listing.isHeldByOther) return NOTICES.held;
  if (listing.isOverdue) return NOTICES.overdue;
  if (!account.paymentsAvailable && !isFreeListing(listing)) return NOTICES.paymentsUnavailable;
  return undefined;
}

/** Returns the banner that says why `listing` cannot be ordered, or undefined if it can. */
export function findUnavailableBanner(
  listing: ListingDetail,
  account: Account,
): BannerProps | undefined {
  const notice = findNotice(listing, account);
  if (!notice) return undefined;
  const { ownerMessage, ...banner } = notice;
  if (listing.owner.id === account.id) return { ...banner, message: ownerMessage };
  if (listing.status === 'reserved' && listing.viewerOrder)
    return { tone: 'good', icon: 'checkmark-circle-outline', title: 'Reserved for you' };
  return banner;
}
