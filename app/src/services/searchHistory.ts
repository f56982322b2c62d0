import type { ListingType } from '@quadside/core/listings';
import { type SearchCriteria, searchCriteriaSchema } from '@quadside/core/search';
import { z } from 'zod';
import { getStorageEntry } from './deviceStorage';

// History that an older app version wrote in another shape is dropped.
const historySchema = z.array(searchCriteriaSchema).catch([]);

export async function readSearchHistory(type: ListingType): Promise<SearchCriteria[]> {
  return historySchema.parse(await getStorageEntry('searchHistory', type).read());
}

export function writeSearchHistory(type: ListingType, entries: SearchCriteria[]): Promise<void> {
  return getStorageEntry('searchHistory', type).write(entries);
}
