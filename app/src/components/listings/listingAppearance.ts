import { CONDITION_LABELS, type ListingCard } from '@quadside/core/listings';
import type { CampusFormat } from '../../hooks/useCampusFormat';
import type { PillProps } from '../ui';

export const UNAVAILABLE_PILLS: Record<'reserved' | 'sold', PillProps> = {
  reserved: { label: 'Reserved', tone: 'warning' },
  sold: { label: 'Sold', tone: 'muted' },
};

export function findUnavailablePill({ status }: ListingCard): PillProps | undefined {
  return status === 'reserved' || status === 'sold' ? UNAVAILABLE_PILLS[status] : undefined;
}

/** Returns the price and the condition: "$10/day · Good". */
export function describeListing(
  { type, unitPriceCents, condition }: ListingCard,
  { formatListingPrice }: CampusFormat,
): string {
  return `${formatListingPrice(type, unitPriceCents)} · ${CONDITION_LABELS[condition]}`;
}
