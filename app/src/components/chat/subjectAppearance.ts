import type { ThreadSubject } from '@quadside/core/chat';
import type { CampusFormat } from '../../hooks/useCampusFormat';
import { UNAVAILABLE_PILLS } from '../listings/listingAppearance';
import type { IconName, PillProps } from '../ui';

export const SUBJECT_ICONS: Record<ThreadSubject['type'], IconName> = {
  sale: 'pricetag-outline',
  rental: 'calendar-outline',
  housing: 'home-outline',
  request: 'megaphone-outline',
};

export const SUBJECT_STATUS_PILLS: Record<ThreadSubject['status'], PillProps> = {
  available: { label: 'Available', tone: 'good' },
  ...UNAVAILABLE_PILLS,
  taken: { label: 'Taken', tone: 'muted' },
  closed: { label: 'Closed', tone: 'muted' },
  removed: { label: 'Unavailable', tone: 'muted' },
};

export function getSubjectPill({ type, status }: ThreadSubject): PillProps {
  const isOpenRequest = type === 'request' && status === 'available';
  return isOpenRequest ? { label: 'Wanted', tone: 'brand' } : SUBJECT_STATUS_PILLS[status];
}

export function formatSubjectPrice(
  { type, priceCents }: Pick<ThreadSubject, 'type' | 'priceCents'>,
  { formatPrice, formatListingPrice }: CampusFormat,
): string | undefined {
  if (priceCents === null) return undefined;
  if (type === 'sale' || type === 'rental') return formatListingPrice(type, priceCents);
  const price = formatPrice(priceCents);
  return type === 'housing' ? `${price}/month` : `Up to ${price}`;
}
