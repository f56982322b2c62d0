import type { ListingInput } from '@quadside/core/listings';
import { applyServerErrors } from '../../components/form';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/requestError';
import { FORM_FIELD_BY_REQUEST_FIELD } from './listingFormValues';
import { type ListingForm, useFormPricing } from './useListingForm';
import { useSaveListing } from './useOwnListings';

/** Validates and saves `form`. `onInvalid` is called once its field errors are set. */
export function useSubmitListing(form: ListingForm, listingId: string, onInvalid: () => void) {
  const navigation = useAppNavigation();
  const save = useSaveListing(listingId);
  const { needsPayoutSetup } = useFormPricing(form);

  function handleError(error: Error) {
    if (hasErrorCode(error, 'payout_setup_required')) navigation.navigate('PayoutSetup');
    applyServerErrors(error, form.setError, FORM_FIELD_BY_REQUEST_FIELD);
    onInvalid();
  }

  function sendInput(input: ListingInput) {
    if (needsPayoutSetup && !input.isDraft) navigation.navigate('PayoutSetup');
    else save.mutate(input, { onError: handleError });
  }

  const publish = form.handleSubmit(sendInput, onInvalid);

  async function saveDraft() {
    // `isDraft` selects the rules that the resolver applies.
    form.setValue('isDraft', true);
    await publish();
    form.setValue('isDraft', false);
  }

  // A field error shows at its field, and goes away when that field is corrected.
  const error = hasErrorCode(save.error, 'invalid_input') ? null : save.error;
  return { save, error, needsPayoutSetup, publish, saveDraft };
}

export type ListingSubmission = ReturnType<typeof useSubmitListing>;
