import { idSchema, timestampSchema } from '@quadside/core/common';
import { MAX_PRICE_CENTS } from '@quadside/core/listings';
import { searchTextSchema, type SortOrder } from '@quadside/core/search';
import type { AnyColumn } from 'drizzle-orm';
import { z } from 'zod';
import { listings } from '../../listings/tables';
import { decodeCursor } from '../../platform/cursor';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Orders listings by `(column, id)`. Each order has its indexes in the search migration. */
export interface FeedOrder {
  column: AnyColumn;
  isDescending: boolean;
  cursorSchema: z.ZodType<FeedCursor>;
  /** A value of `column` that precedes every listing. */
  startValue: string | number;
}

/** The sort key of a page's last listing, and the corrected text that later pages must keep. */
export type FeedCursor = [
  tierIndex: number,
  sortValue: string | number,
  id: string,
  correctedText: string | null,
];

function createCursorSchema(sortValueSchema: z.ZodType<string | number>) {
  return z.tuple([z.int32(), sortValueSchema, idSchema, searchTextSchema.nullable()]);
}

const NEWEST_FIRST: FeedOrder = {
  column: listings.publishedAt,
  isDescending: true,
  cursorSchema: createCursorSchema(timestampSchema),
  startValue: 'infinity',
};

const BY_PRICE = {
  column: listings.unitPriceCents,
  cursorSchema: createCursorSchema(z.int32()),
};

export const FEED_ORDERS: Record<SortOrder, FeedOrder> = {
  relevance: NEWEST_FIRST,
  newest: NEWEST_FIRST,
  price_low: { ...BY_PRICE, isDescending: false, startValue: -1 },
  price_high: { ...BY_PRICE, isDescending: true, startValue: MAX_PRICE_CENTS + 1 },
};

/** The first page has a cursor too, so it shares its statement with the later pages. */
export function parseFeedCursor(cursor: string | undefined, order: FeedOrder): FeedCursor {
  return cursor === undefined
    ? [0, order.startValue, NIL_UUID, null]
    : decodeCursor(cursor, order.cursorSchema);
}
