import { idSchema } from '@quadside/core/common';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { listingFormValuesSchema } from '../../components/listings/form/listingForm';
import { getStorageEntry } from '../../services/deviceStorage';
import { useAccount } from '../useAccount';

const unfinishedFormSchema = z.object({ listingId: idSchema, values: listingFormValuesSchema });

export type UnfinishedForm = z.infer<typeof unfinishedFormSchema>;

/** `formKey` is the id of the edited listing, or the type of a new one. */
export function useFormStorage(formKey: string) {
  const userId = useAccount().id;
  return useMemo(
    () => getStorageEntry<UnfinishedForm>('listingForm', userId, formKey),
    [userId, formKey],
  );
}

function hasContent({ values }: UnfinishedForm): boolean {
  return values.photos.length > 0 || values.title !== '' || values.description !== '';
}

function parseUnfinishedForm(storedValue: unknown): UnfinishedForm | null {
  // A form that another app version stored can have a different shape.
  const form = unfinishedFormSchema.safeParse(storedValue).data;
  return form && hasContent(form) ? form : null;
}

/** Reads the form that this device has stored, once for each mount. */
export function useUnfinishedForm(formKey: string) {
  const formStorage = useFormStorage(formKey);
  return useQuery({
    queryKey: ['device', 'listingForm', formKey],
    queryFn: async () => parseUnfinishedForm(await formStorage.read()),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
