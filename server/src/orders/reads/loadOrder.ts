import type { MemberSummary } from '@quadside/core/accounts';
import { eq, getTableColumns, type Placeholder, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { getMemberSummaryColumns } from '../../accounts/users';
import { isActiveUser, isUserVisibleTo } from '../../accounts/visibility';
import { campuses } from '../../campuses/tables';
import type { Context } from '../../context';
import { listings } from '../../listings/tables';
import { type Database, definePreparedQuery } from '../../platform/database';
import { createNotFoundError } from '../../platform/errors';
import { selectAsJson } from '../../platform/jsonRow';
import { isOverdue } from '../availability';
import {
  type DisputeRow,
  disputes,
  type OrderEventRow,
  orderEvents,
  type OrderRow,
  orders,
} from '../tables';

type Party = MemberSummary & { email: string | null };

export interface JoinedOrder extends OrderRow {
  buyer: Party;
  seller: Party;
  timeZone: string;
  currency: string;
  isOverdue: boolean;
  /** Whether the listing is active and the two parties may trade with each other. */
  isPurchasable: boolean;
}

export interface LoadedOrder extends JoinedOrder {
  events: OrderEventRow[];
  disputes: DisputeRow[];
}

export const buyers = alias(users, 'buyers');

/** Selects each `JoinedOrder` as `order`. The seller is joined as `users`. */
export function selectJoinedOrders(db: Database, now: Date | Placeholder) {
  const order = selectAsJson({
    ...getTableColumns(orders),
    buyer: selectAsJson({ ...getMemberSummaryColumns(buyers), email: buyers.email }),
    seller: selectAsJson({ ...getMemberSummaryColumns(users), email: users.email }),
    timeZone: campuses.timeZone,
    currency: campuses.currency,
    isOverdue: isOverdue(sql`(${now}::timestamptz at time zone ${campuses.timeZone})::date`),
    isPurchasable: sql<boolean>`(${listings.status} = 'active'
        and ${isActiveUser(buyers)} and ${isUserVisibleTo(buyers)})`,
  });
  return db
    .select({ order })
    .from(orders)
    .innerJoin(listings, eq(listings.id, orders.listingId))
    .innerJoin(buyers, eq(buyers.id, orders.buyerId))
    .innerJoin(users, eq(users.id, orders.sellerId))
    .innerJoin(campuses, eq(campuses.id, orders.campusId));
}

function selectOrderById(db: Database) {
  return selectJoinedOrders(db, sql.placeholder('now')).where(
    eq(orders.id, sql.placeholder('orderId')),
  );
}

const getOrderQuery = definePreparedQuery((db) => selectOrderById(db).prepare('load_order'));

// The lock order is listing, order, users. Transactions that follow it cannot deadlock.
const getLockQuery = definePreparedQuery((db) =>
  selectOrderById(db)
    .for('no key update', { of: [listings, orders] })
    .prepare('lock_order'),
);

const getEventsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(orderEvents)
    .where(eq(orderEvents.orderId, sql.placeholder('orderId')))
    .orderBy(orderEvents.sequence)
    .prepare('list_order_events'),
);

export async function loadHistory({ db }: Context, order: JoinedOrder): Promise<LoadedOrder> {
  if (order.status === 'pending_payment') return { events: [], disputes: [], ...order };
  const events = await getEventsQuery(db).execute({ orderId: order.id });
  const orderDisputes = events.some((event) => event.toStatus === 'disputed')
    ? await db
        .select()
        .from(disputes)
        .where(eq(disputes.orderId, order.id))
        .orderBy(disputes.openedAt)
    : [];
  return { events, disputes: orderDisputes, ...order };
}

async function runOrderQuery(context: Context, getQuery: typeof getOrderQuery, orderId: string) {
  const [row] = await getQuery(context.db).execute({ orderId, now: context.clock.now() });
  if (!row) throw createNotFoundError('order');
  return loadHistory(context, row.order);
}

/** Reads an order. It applies no access rule. */
export function loadOrder(context: Context, orderId: string): Promise<LoadedOrder> {
  return runOrderQuery(context, getOrderQuery, orderId);
}

/** Like `loadOrder`, and locks the order and its listing until `transaction` ends. */
export function lockOrder(transaction: Context, orderId: string): Promise<LoadedOrder> {
  return runOrderQuery(transaction, getLockQuery, orderId);
}
