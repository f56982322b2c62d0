import { getDistanceKm } from '@quadside/core/common';
import {
  formatBedrooms,
  formatDistance,
  formatPeriod,
  type HousingCard,
} from '@quadside/core/housing';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Thumbnail } from '../photos';
import { Column, Row, Text, Touchable } from '../ui';
import { KindPill } from './KindPill';

/** A place's photo and main facts. Pressing it opens the detail screen. */
export function HousingSummary({ card }: { card: HousingCard }) {
  const navigation = useAppNavigation();
  const { center } = useAccount().campus;
  const { formatPrice } = useCampusFormat();
  return (
    <Touchable onPress={() => navigation.navigate('HousingDetail', { housingId: card.id })}>
      <Row gap="md">
        <Thumbnail photo={card.coverPhoto} size={84} fallbackIcon="home-outline" />
        <Column grow>
          <Row wrap justify="space-between">
            <Text variant="heading">
              {formatPrice(card.rentCents)}
              <Text variant="small" color="muted">
                /month
              </Text>
            </Text>
            <KindPill kind={card.kind} />
          </Row>
          <Text variant="label" numberOfLines={1}>
            {card.address}
          </Text>
          <Text variant="small" color="muted">
            {formatBedrooms(card.bedrooms)} · {formatDistance(getDistanceKm(center, card))} to
            campus
          </Text>
          <Text variant="small" color="muted">
            {formatPeriod(card)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
