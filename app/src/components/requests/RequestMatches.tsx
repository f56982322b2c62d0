import { useRequestMatches } from '../../hooks/requests/useRequests';
import { useCampusFormat } from '../../hooks/useCampusFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeListing } from '../listings/listingAppearance';
import { Thumbnail } from '../photos';
import { Banner, ListRow, QueryView, RowGroup, SectionTitle, SkeletonRows } from '../ui';

/** The listings that match a request. Only its owner sees them. */
export function RequestMatches({ requestId }: { requestId: string }) {
  const navigation = useAppNavigation();
  const format = useCampusFormat();
  return (
    <QueryView query={useRequestMatches(requestId)} skeleton={<SkeletonRows rowCount={1} />}>
      {(cards) =>
        cards.length === 0 ? (
          <Banner
            icon="notifications-outline"
            title="No listing matches yet"
            message="We'll tell you when someone posts one."
          />
        ) : (
          <>
            <SectionTitle title="Listings that match" />
            <RowGroup>
              {cards.map((card) => (
                <ListRow
                  key={card.id}
                  leading={<Thumbnail photo={card.coverPhoto} />}
                  title={card.title}
                  subtitle={describeListing(card, format)}
                  onPress={() => navigation.navigate('ListingDetail', { listingId: card.id, card })}
                />
              ))}
            </RowGroup>
          </>
        )
      }
    </QueryView>
  );
}
