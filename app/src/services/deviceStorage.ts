import AsyncStorage from '@react-native-async-storage/async-storage';

/** Entries that hold unsent input. Their keys include the user id, so no other user reads them. */
const DRAFT_NAMES = ['chatOutbox', 'listingForm', 'openForm'] as const;

type EntryName =
  (typeof DRAFT_NAMES)[number] | 'locationPromptDismissed' | 'pendingSignIn' | 'searchHistory';

/** Returns the accessors of the JSON value that this device stores under `name` and `ids`. */
export function getStorageEntry<Value>(name: EntryName, ...ids: string[]) {
  const key = [name, ...ids].join(':');
  return {
    read: async (): Promise<Value | null> =>
      JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    write: (value: Value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}

export async function clearStorage({ keepDrafts }: { keepDrafts: boolean }): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const isDraftKey = (key: string) => DRAFT_NAMES.some((name) => key.startsWith(name));
  await AsyncStorage.multiRemove(keepDrafts ? keys.filter((key) => !isDraftKey(key)) : keys);
}
