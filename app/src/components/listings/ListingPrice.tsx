import type { ListingType } from '@quadside/core/listings';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { Text } from '../ui';

interface ListingPriceProps {
  type: ListingType;
  unitPriceCents: number;
  isLarge?: boolean;
}

/** A price, followed by a smaller "/day" for a rental. */
export function ListingPrice({ type, unitPriceCents, isLarge }: ListingPriceProps) {
  const { formatPrice } = useCampusFormat();
  const isFree = unitPriceCents === 0;
  return (
    <Text variant={isLarge ? 'display' : 'heading'}>
      {isFree ? 'Free' : formatPrice(unitPriceCents)}
      {type === 'rental' && !isFree && <Text variant={isLarge ? 'label' : 'smallLabel'}>/day</Text>}
    </Text>
  );
}
