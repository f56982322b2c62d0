import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { CACHE_MAX_AGE_MS, type QueryScope } from './queryClient';

const UNPERSISTED_SCOPES: readonly unknown[] = [
  'device',
  'moderation',
  'payments',
] satisfies QueryScope[];

// Android cannot read an AsyncStorage value above 2 MB, so the stored cache is bounded.
const MAX_QUERY_COUNT = 80;
const MAX_PAGE_COUNT = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function serializeRecentQueries(client: PersistedClient): string {
  // The account query is always kept, because the app cannot start offline without it.
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query, index) => index < MAX_QUERY_COUNT || query.queryKey[0] === 'account');
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    serialize: serializeRecentQueries,
  }),
  maxAge: CACHE_MAX_AGE_MS,
  // Response shapes can change between app versions.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && !UNPERSISTED_SCOPES.includes(query.queryKey[0]),
    serializeData: truncatePages,
  },
};
