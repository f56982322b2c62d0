import { idSchema } from '@quadside/core/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { listingFormValuesSchema } from './listingFormValues';

const unfinishedFormSchema = z.object({ listingId: idSchema, values: listingFormValuesSchema });

export type UnfinishedForm = z.infer<typeof unfinishedFormSchema>;

/** `formKey` is the id of the edited listing, or the type of a new one. */
const getStorageKey = (formKey: string) => `listingForm.${formKey}`;

function hasContent({ values }: UnfinishedForm): boolean {
  return values.photos.length > 0 || values.title !== '' || values.description !== '';
}

async function readUnfinishedForm(formKey: string): Promise<UnfinishedForm | null> {
  const json = await AsyncStorage.getItem(getStorageKey(formKey));
  // A form that another app version stored can have a different shape.
  const form = unfinishedFormSchema.safeParse(JSON.parse(json ?? 'null')).data;
  return form && hasContent(form) ? form : null;
}

export function writeUnfinishedForm(formKey: string, form: UnfinishedForm): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(formKey), JSON.stringify(form));
}

export function deleteUnfinishedForm(formKey: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(formKey));
}

/** Reads the form that this device has stored, once for each mount. */
export function useUnfinishedForm(formKey: string) {
  return useQuery({
    queryKey: ['device', 'listingForm', formKey],
    queryFn: () => readUnfinishedForm(formKey),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
