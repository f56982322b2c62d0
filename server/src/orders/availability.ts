import { type CalendarDate, type DateRange, getCalendarDate } from '@quadside/core/common';
import { findRentalRange, OPEN_ORDER_STATUSES } from '@quadside/core/orders';
import { and, eq, inArray, or, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { blockedDates, listings } from '../listings/tables';
import { orders } from './tables';

type DateValue = CalendarDate | Placeholder | SQL;

/** SQL condition on `orders`: a checkout whose hold has ended, but is not cancelled yet. */
export function isExpiredHold(now: Date | Placeholder | SQL): SQL {
  return sql`(${orders.status} = 'pending_payment' and ${orders.deadlineAt} <= ${now})`;
}

/** SQL condition on `orders`: the predicate of `orders_no_overlap`, without expired holds. */
function isHoldingItem(now: Date | Placeholder): SQL {
  return sql`(${orders.status} in ('pending_payment', 'paid', 'picked_up', 'disputed')
    and ${orders.returnedAt} is null
    and not ${isExpiredHold(now)})`;
}

/** SQL condition on `orders`: past its last day and not back. An undisputed return claim counts as back. */
export function isOverdue(today: DateValue): SQL<boolean> {
  return sql`(${orders.kind} = 'rental'
    and ${orders.status} in ('picked_up', 'disputed')
    and ${orders.returnedAt} is null
    and ${orders.pickedUpAt} is not null
    and ${orders.endDate} < ${today}
    and (${orders.returnClaimedAt} is null or ${orders.status} = 'disputed'))`;
}

/** The first day on which an order has the item. An early pickup also takes the day before. */
function selectFirstHeldDate(today: DateValue): SQL<CalendarDate | null> {
  return sql`(case when ${orders.pickedUpAt} is null then ${orders.startDate}
    else least(${orders.startDate}, ${today}) end)`;
}

/** SQL condition on `listings`: no day of `range` is booked or blocked, and it is not overdue. */
export function isFreeOnDates(
  range: { startDate: DateValue; endDate: DateValue },
  { now, today }: { now: Date | Placeholder; today: DateValue },
): SQL {
  return sql`(not exists (
    select 1 from ${orders}
    where ${orders.listingId} = ${listings.id}
      and ${isHoldingItem(now)}
      and (${selectFirstHeldDate(today)} <= ${range.endDate} and ${orders.endDate} >= ${range.startDate}
        or ${isOverdue(today)})
  ) and not exists (
    select 1 from ${blockedDates}
    where ${blockedDates.listingId} = ${listings.id}
      and ${blockedDates.date} between ${range.startDate} and ${range.endDate}
  ))`;
}

/** SQL condition on `orders`: open, unless it is an expired hold with no payment in progress. */
export function isActiveOrder(now: Date): SQL | undefined {
  return and(
    inArray(orders.status, OPEN_ORDER_STATUSES),
    or(sql`not ${isExpiredHold(now)}`, eq(orders.isPaymentProcessing, true)),
  );
}

/** To exclude a concurrent checkout, the caller first locks the listing row `for update`. */
export async function hasActiveOrder({ db, clock }: Context, listingId: string): Promise<boolean> {
  const condition = and(eq(orders.listingId, listingId), isActiveOrder(clock.now()));
  return (await db.$count(orders, condition)) > 0;
}

export interface Booking extends DateRange {
  orderId: string;
  buyerId: string;
  /** True while the renter is still in checkout. */
  isHold: boolean;
}

interface ListingAvailability {
  /** The rental orders that hold dates, earliest first. */
  bookings: Booking[];
  /** The member who holds a sale listing in checkout. */
  checkoutBuyerId: string | null;
  /** An overdue rental takes no new bookings. */
  isOverdue: boolean;
}

export async function getListingAvailability(
  { db, clock }: Context,
  listingId: string,
  timeZone: string,
): Promise<ListingAvailability> {
  const now = clock.now();
  const today = getCalendarDate(now, timeZone);
  const rows = await db
    .select({
      orderId: orders.id,
      buyerId: orders.buyerId,
      kind: orders.kind,
      startDate: selectFirstHeldDate(today),
      endDate: orders.endDate,
      isHold: eq(orders.status, 'pending_payment').mapWith(Boolean),
      isOverdue: isOverdue(today),
    })
    .from(orders)
    .where(and(eq(orders.listingId, listingId), isHoldingItem(now)))
    .orderBy(orders.startDate);
  return {
    bookings: rows.flatMap(({ orderId, buyerId, isHold, ...dates }) => {
      const range = findRentalRange(dates);
      return range ? [{ ...range, orderId, buyerId, isHold }] : [];
    }),
    checkoutBuyerId: rows.find((row) => row.kind === 'sale' && row.isHold)?.buyerId ?? null,
    isOverdue: rows.some((row) => row.isOverdue),
  };
}
