import { ListingFormFlow } from '../../components/listings/form/ListingFormFlow';
import { QueryFallback, Screen, ScrollBody } from '../../components/ui';
import type { FormStep } from '../../hooks/listings/useFormSteps';
import { useEditableListing } from '../../hooks/listings/useOwnListings';
import { useFormStorage } from '../../hooks/listings/useUnfinishedForm';
import { useRemoveOnLeave } from '../../hooks/useFormRecovery';
import type { ScreenProps } from '../../navigation/types';

export function ListingFormScreen({ route: { params } }: ScreenProps<'ListingForm'>) {
  return 'listingId' in params ? (
    <SavedListingForm {...params} />
  ) : (
    <ListingFormFlow type={params.type} />
  );
}

function SavedListingForm({ listingId, step }: { listingId: string; step?: FormStep }) {
  const query = useEditableListing(listingId);
  useRemoveOnLeave(useFormStorage(listingId));

  if (query.data)
    return <ListingFormFlow type={query.data.type} listing={query.data} initialStep={step} />;
  return (
    <Screen title="Edit listing" offlineDetail="Reconnect to edit">
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
