import { zodResolver } from '@hookform/resolvers/zod';
import { isFreeListing, type ListingInput } from '@quadside/core/listings';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import {
  listingFormSchema,
  type ListingFormValues,
  parseAmounts,
} from '../../components/listings/form/listingForm';
import { useAccount } from '../useAccount';
import { type UnfinishedForm, useFormStorage } from './useUnfinishedForm';

export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingInput>;

/** Creates the form, and stores each change on the device under `formKey`. */
export function useListingForm(formKey: string, initial: UnfinishedForm): ListingForm {
  const form = useForm({ defaultValues: initial.values, resolver: zodResolver(listingFormSchema) });
  const formStorage = useFormStorage(formKey);
  const { listingId } = initial;
  const { subscribe, getFieldState, trigger } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          void formStorage.write({ listingId, values });
          // react-hook-form revalidates only after a submit, and moving between steps is not one.
          const field = name as keyof ListingFormValues | undefined;
          if (field && getFieldState(field).invalid) void trigger(field);
        },
      }),
    [subscribe, getFieldState, trigger, formStorage, listingId],
  );
  return form;
}

/** Returns the typed amounts, and whether the member lacks the payout setup that they require. */
export function useFormPricing({ control }: ListingForm) {
  const { payoutsEnabled, paymentsAvailable } = useAccount();
  const [type, price, deposit] = useWatch({ control, name: ['type', 'price', 'deposit'] });
  const amounts = parseAmounts({ type, price, deposit });
  const pricing = {
    type,
    unitPriceCents: amounts.price.data ?? null,
    depositCents: amounts.deposit.data ?? null,
  };
  const isMissingPayoutSetup = !payoutsEnabled && !isFreeListing(pricing);
  return {
    ...pricing,
    needsPayoutSetup: isMissingPayoutSetup && paymentsAvailable,
    isPaymentUnavailable: isMissingPayoutSetup && !paymentsAvailable,
  };
}
