import { z } from 'zod';

export const PAGE_SIZE = 20;

/** `cursor` is the opaque `nextCursor` of the previous page. */
export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
