import { getDistanceKm } from '@quadside/core/common';
import { formatBedrooms, formatDistance, formatPeriod, type Housing } from '@quadside/core/housing';
import { MessageButton } from '../../components/chat/MessageButton';
import { KindPill } from '../../components/housing/KindPill';
import { STATUS_APPEARANCE } from '../../components/housing/statusAppearance';
import { MapPreview } from '../../components/map';
import { MemberRow } from '../../components/members';
import { PhotoDetailScreen } from '../../components/photos';
import {
  Banner,
  Card,
  Column,
  ListRow,
  QueryFallback,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
} from '../../components/ui';
import { useHousing } from '../../hooks/housing/useHousing';
import { useAccount } from '../../hooks/useAccount';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/requestError';

function HousingDetails({ housing }: { housing: Housing }) {
  const { center } = useAccount().campus;
  const { formatPrice } = useCampusFormat();
  const { notice, tone } = STATUS_APPEARANCE[housing.status];
  return (
    <>
      {notice ? <Banner tone={tone} title={notice} /> : null}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {housing.address}
        </Text>
        <Row wrap gap="sm" justify="space-between">
          <Text variant="display">
            {formatPrice(housing.rentCents)}
            <Text variant="label">/month</Text>
          </Text>
          <KindPill kind={housing.kind} />
        </Row>
      </Column>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={formatPeriod(housing)}
          subtitle={housing.endDate ? 'Move in and move out' : 'No end date'}
        />
        <ListRow
          icon="bed-outline"
          title={formatBedrooms(housing.bedrooms)}
          subtitle={housing.furnished ? 'Furnished' : 'Unfurnished'}
        />
        <MemberRow member={housing.owner} />
      </RowGroup>
      <Banner
        icon="shield-checkmark-outline"
        title="See the place before you send money"
        message="Meet in person and read the lease first. Quadside doesn't handle rent or housing deposits."
      />
      <Card>
        <SectionTitle title="About this place" />
        <Text selectable>{housing.description}</Text>
      </Card>
      <Card>
        <SectionTitle
          icon="walk-outline"
          title={`${formatDistance(getDistanceKm(center, housing))} to campus`}
        />
        <MapPreview point={housing} height={180} />
        {housing.isApproximate && (
          <Text variant="small" color="muted">
            The pin is approximate.
          </Text>
        )}
      </Card>
    </>
  );
}

/** Housing is contact-only, so the one action is Message. */
export function HousingDetailScreen({ route }: ScreenProps<'HousingDetail'>) {
  const account = useAccount();
  const query = useHousing(route.params.housingId);
  const housing = query.data;

  if (!housing || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title="Housing">
        <ScrollBody>
          <QueryFallback query={query} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <PhotoDetailScreen
      title={housing.address}
      photos={housing.photos}
      offlineDetail="Reconnect to send a message"
      onRefresh={query.refetch}
      footer={
        housing.owner.id === account.id ? (
          <Text variant="small" color="muted" align="center">
            This is your post. Edit it or mark it taken in My listings.
          </Text>
        ) : (
          <MessageButton
            icon="chatbubble-outline"
            target={{ housingId: housing.id }}
            disabled={housing.status !== 'active'}
          />
        )
      }
    >
      <HousingDetails housing={housing} />
    </PhotoDetailScreen>
  );
}
