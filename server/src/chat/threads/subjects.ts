import type { ThreadSubject } from '@quadside/core/chat';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { housingListings } from '../../housing/tables';
import { listings } from '../../listings/tables';
import { getFirstRow } from '../../platform/database';
import { requests } from '../../requests/tables';
import { threads } from '../tables';

const threadPostQuery = sql`
  select ${listings.type}::text as type, ${listings.id}, ${listings.title},
    ${listings.photos} -> 0 as photo, ${listings.unitPriceCents} as price_cents,
    ${listings.status}::text as status
  from ${listings} where ${listings.id} = ${threads.listingId}
  union all
  select 'housing', ${housingListings.id}, ${housingListings.address},
    ${housingListings.photos} -> 0, ${housingListings.rentCents}, ${housingListings.status}::text
  from ${housingListings} where ${housingListings.id} = ${threads.housingId}
  union all
  select 'request', ${requests.id}, ${requests.title},
    null, ${requests.maxBudgetCents}, ${requests.status}::text
  from ${requests} where ${requests.id} = ${threads.requestId}`;

/** Selects the `ThreadSubject` of a row of `threads`. An unpublished post reveals no content. */
export const subjectColumn = sql<ThreadSubject>`(
  select case
    when post.status in ('draft', 'hidden', 'deleted') then jsonb_build_object(
      'type', post.type, 'id', post.id, 'title', 'Removed post', 'photo', null,
      'priceCents', null, 'status', 'removed')
    else jsonb_build_object(
      'type', post.type, 'id', post.id, 'title', post.title, 'photo', post.photo,
      'priceCents', post.price_cents,
      'status', case when post.status in ('active', 'open') then 'available' else post.status end)
  end
  from (${threadPostQuery}) as post
)`;

export async function getThreadSubject({ db }: Context, threadId: string): Promise<ThreadSubject> {
  const rows = await db
    .select({ subject: subjectColumn })
    .from(threads)
    .where(eq(threads.id, threadId));
  return getFirstRow(rows).subject;
}
