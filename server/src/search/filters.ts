import { countDays, getCalendarDate } from '@quadside/core/common';
import { MAX_PRICE_CENTS } from '@quadside/core/listings';
import type { SearchCriteria } from '@quadside/core/search';
import { type SQL, sql } from 'drizzle-orm';
import { isListingActive } from '../listings/conditions';
import { listings } from '../listings/tables';
import { isFreeOnDates } from '../orders/availability';
import type { Clock } from '../platform/clock';

/** One SQL condition on `listings`. Its SQL depends only on `name`, so statements can be reused. */
export interface Filter {
  name: string;
  condition: SQL;
  /** The values of the placeholders in `condition`. */
  values: Record<string, unknown>;
}

const { placeholder } = sql;

const CONDITION_BY_NAME = {
  type: sql`${listings.type} = ${placeholder('type')}`,
  category: sql`${listings.category} = ${placeholder('category')}`,
  condition: sql`${listings.condition} = any(${placeholder('conditions')})`,
  price: sql`${listings.unitPriceCents}
    between ${placeholder('minPriceCents')} and ${placeholder('maxPriceCents')}`,
  dates: sql`${placeholder('dayCount')}::integer between ${listings.minDays} and ${listings.maxDays}
    and ${isFreeOnDates(
      { startDate: placeholder('startDate'), endDate: placeholder('endDate') },
      { now: placeholder('now'), today: placeholder('today') },
    )}`,
};

function createFilter(name: keyof typeof CONDITION_BY_NAME, values: Filter['values']): Filter {
  return { name, condition: CONDITION_BY_NAME[name], values };
}

/** Returns a filter for each of `criteria`, except its text. */
export function buildFilters(criteria: SearchCriteria, clock: Clock, timeZone: string): Filter[] {
  const { type, category, conditions, startDate, endDate } = criteria;
  const { minPriceCents = 0, maxPriceCents = MAX_PRICE_CENTS } = criteria;

  const filters = [createFilter('type', { type })];
  if (category) filters.push(createFilter('category', { category }));
  if (conditions) filters.push(createFilter('condition', { conditions }));
  if (minPriceCents > 0 || maxPriceCents < MAX_PRICE_CENTS)
    filters.push(createFilter('price', { minPriceCents, maxPriceCents }));
  if (startDate && endDate) {
    const now = clock.now();
    const today = getCalendarDate(now, timeZone);
    const dayCount = countDays({ startDate, endDate });
    filters.push(createFilter('dates', { startDate, endDate, dayCount, now, today }));
  }
  return filters;
}

/** SQL condition: the listing is active and passes every one of `filters`. */
export function passesFilters(filters: Filter[]): SQL {
  return sql.join([isListingActive, ...filters.map((filter) => filter.condition)], sql` and `);
}
