import { sql } from 'drizzle-orm';
import { listings } from '../listings/tables';

// These generated columns are not in the table definition, so other reads do not select them.

/** The words of a listing's title, course code and ISBN. */
export const listingTitleVector = sql`${listings}.title_vector`;

/** The words of `listingTitleVector`, the category and the description. */
export const listingSearchVector = sql`${listings}.search_vector`;
