import { useRoute } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useMemo } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useToast } from '../components/ui';
import { useAppStore } from '../redux/hooks';
import { getStorageEntry } from '../services/deviceStorage';
import { useAccount } from './useAccount';

/** Leaving a screen saves or discards its input. An expired session does neither, so it keeps it. */
export function useRemoveOnLeave(storageEntry: { remove(): Promise<void> }): void {
  const store = useAppStore();
  useEffect(() => {
    return function removeEntry() {
      if (store.getState().session.token !== null) void storageEntry.remove();
    };
  }, [store, storageEntry]);
}

/**
 * Stores the values of `form` while its screen is open. If the app is closed or the session
 * expires, they are restored the next time that screen opens, except for `skippedField`.
 */
export function useFormRecovery<Values extends FieldValues, Input>(
  { subscribe, setValue }: UseFormReturn<Values, unknown, Input>,
  skippedField?: string,
): void {
  const userId = useAccount().id;
  const route = useRoute();
  const { showToast } = useToast();
  // Another version of the app can have other fields.
  const formKey = JSON.stringify([Constants.expoConfig?.version, route.name, route.params]);
  const storageEntry = useMemo(
    () => getStorageEntry<Values>('openForm', userId, formKey),
    [userId, formKey],
  );
  useRemoveOnLeave(storageEntry);

  useEffect(() => {
    void storageEntry.read().then((storedValues) => {
      if (!storedValues) return;
      for (const [name, value] of Object.entries(storedValues)) {
        if (name !== skippedField) setValue(name as Path<Values>, value, { shouldDirty: true });
      }
      showToast({ title: 'We kept what you typed', icon: 'time-outline', tone: 'brand' });
    });
    return subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (name && name !== skippedField) void storageEntry.write(values);
      },
    });
  }, [storageEntry, subscribe, setValue, skippedField, showToast]);
}
