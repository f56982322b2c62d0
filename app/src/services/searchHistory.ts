import type { ListingType } from '@quadside/core/listings';
import { type SearchCriteria, searchCriteriaSchema } from '@quadside/core/search';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

// History that an older app version wrote in another shape is dropped.
const historySchema = z.array(searchCriteriaSchema).catch([]);

const getStorageKey = (type: ListingType) => `searchHistory:${type}`;

export async function readSearchHistory(type: ListingType): Promise<SearchCriteria[]> {
  const json = await AsyncStorage.getItem(getStorageKey(type));
  return historySchema.parse(JSON.parse(json ?? '[]'));
}

export function writeSearchHistory(type: ListingType, entries: SearchCriteria[]): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(type), JSON.stringify(entries));
}
