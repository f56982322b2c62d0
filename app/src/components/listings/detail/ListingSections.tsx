import type { ListingDetail } from '@quadside/core/listings';
import type { BookingState } from '../../../hooks/listings/useBooking';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { MemberRow } from '../../members';
import { Banner, Card, RowGroup } from '../../ui';
import { AboutCard } from './AboutCard';
import { BookingCalendar } from './BookingCalendar';
import { findUnavailableBanner } from './listingNotice';
import { MeetSpotCard } from './MeetSpotCard';
import { OrderTerms } from './OrderTerms';
import { OwnerSchedule } from './OwnerSchedule';
import { ViewerOrderButton } from './ViewerOrderButton';

/** Everything below the title and price. */
export function ListingSections({
  listing,
  booking,
}: {
  listing: ListingDetail;
  booking: BookingState;
}) {
  const navigation = useAppNavigation();
  const account = useAccount();
  const { owner, viewerOrder } = listing;
  const isOwner = owner.id === account.id;
  const isRental = listing.type === 'rental';
  const unavailableBanner = findUnavailableBanner(listing, account);

  return (
    <>
      {unavailableBanner && <Banner {...unavailableBanner} />}
      {isRental && viewerOrder && (
        <Banner
          icon="calendar-outline"
          title={
            viewerOrder.status === 'pending_payment' ? 'Your dates are on hold' : 'You booked this'
          }
          trailing={<ViewerOrderButton isCompact order={viewerOrder} />}
        />
      )}
      <RowGroup>
        <MemberRow
          member={owner}
          onPress={() => navigation.navigate('MemberProfile', { memberId: owner.id })}
        />
      </RowGroup>
      {isRental && (
        <Card>
          {isOwner ? (
            <OwnerSchedule listing={listing} booking={booking} />
          ) : (
            <BookingCalendar booking={booking} />
          )}
        </Card>
      )}
      <AboutCard listing={listing} />
      <MeetSpotCard spot={listing.meetSpot} />
      {!isOwner && !unavailableBanner && <OrderTerms listing={listing} />}
    </>
  );
}
