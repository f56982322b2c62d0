import type { ListingInput } from '@quadside/core/listings';
import { applyServerErrors, omitFieldError } from '../../components/form';
import { FORM_FIELD_BY_REQUEST_FIELD } from '../../components/listings/form/listingForm';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { hasErrorCode } from '../../services/requestError';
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

  const submitForm = form.handleSubmit(sendInput, onInvalid);

  async function saveDraft() {
    // `isDraft` selects the rules that the resolver applies.
    form.setValue('isDraft', true);
    await submitForm();
    form.setValue('isDraft', false);
  }

  return { save, error: omitFieldError(save.error), needsPayoutSetup, submitForm, saveDraft };
}

export type ListingSubmission = ReturnType<typeof useSubmitListing>;
