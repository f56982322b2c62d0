import { addCalendarDays, type Endpoint, getCalendarDate } from '@quadside/core/common';
import { listingEndpoints } from '@quadside/core/listings';
import { moderationEndpoints } from '@quadside/core/moderation';
import { type DisputeDecision, type Order, orderEndpoints } from '@quadside/core/orders';
import type { CardBehavior } from '../../dev/server/processor/records';
import { publishListing } from './listings';
import type { TestPayments } from './testPayments';
import type { TestServer } from './testServer';

type Member = Awaited<ReturnType<TestServer['createMember']>>;
type Listing = Awaited<ReturnType<typeof publishListing>>;

/** An order with its parties. `order` is the response to the latest request. */
export interface Trade {
  order: Order;
  buyer: Member;
  seller: Member;
  listing: Listing;
}

/** Whatever is omitted is created. A rental runs for three days from today by default. */
interface TradeOptions {
  buyer?: Member;
  seller?: Member;
  listing?: Listing;
  listingOverrides?: Record<string, unknown>;
  startDate?: string;
  endDate?: string;
}

export const DISPUTE_INPUT = { reason: 'other', text: 'Something went wrong.', photoIds: [] };

/** Calls an order endpoint as one party, and returns the trade with the resulting order. */
export async function callAsParty(
  trade: Trade,
  role: 'buyer' | 'seller',
  endpoint: Endpoint,
  body?: object,
): Promise<Trade> {
  const order = await trade[role].call(endpoint, { params: { id: trade.order.id }, body });
  return { ...trade, order };
}

export async function readOrder(trade: Trade, role: 'buyer' | 'seller' = 'buyer') {
  return (await callAsParty(trade, role, orderEndpoints.getOrder)).order;
}

export async function readListingStatus({ seller, listing }: Trade) {
  return (await seller.call(listingEndpoints.getOwnListing, { params: { id: listing.id } })).status;
}

export async function confirmPickup(trade: Trade) {
  const { pickupCode } = await readOrder(trade, 'seller');
  return callAsParty(trade, 'buyer', orderEndpoints.confirmPickup, { code: pickupCode });
}

export function markReturned(trade: Trade) {
  return callAsParty(trade, 'seller', orderEndpoints.markReturned);
}

export function openDispute(trade: Trade, role: 'buyer' | 'seller' = 'buyer') {
  return callAsParty(trade, role, orderEndpoints.openDispute, DISPUTE_INPUT);
}

export async function reportDamage(trade: Trade, claimCents = 2000) {
  const photo = await trade.seller.uploadPhoto('private');
  return callAsParty(trade, 'seller', orderEndpoints.reportDamage, {
    claimCents,
    text: 'The lens is scratched.',
    photoIds: [photo.id],
  });
}

export function sendDecision(moderator: Member, disputeId: string, decision: DisputeDecision) {
  return moderator.call(moderationEndpoints.decideDispute, {
    params: { id: disputeId },
    body: { decision, reason: 'Based on the photos.' },
  });
}

/** Waits for every attempt, and returns the error code of each one that was refused. */
export async function listErrorCodes(attempts: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(attempts);
  return results.flatMap((result) => (result.status === 'rejected' ? result.reason.code : []));
}

/** Returns functions that bring a new order to a given state through the API. */
export function createOrderDriver(
  server: Pick<TestServer, 'createMember' | 'clock' | 'campus'>,
  payments: Pick<TestPayments, 'addCard'>,
) {
  const getToday = () => getCalendarDate(server.clock.now(), server.campus.timeZone);

  async function createHold(type: 'sale' | 'rental', options: TradeOptions = {}): Promise<Trade> {
    const buyer = options.buyer ?? (await server.createMember());
    const seller = options.seller ?? (await server.createMember());
    const listing =
      options.listing ?? (await publishListing(seller, { type, ...options.listingOverrides }));
    const { startDate = getToday(), endDate = addCalendarDays(startDate, 2) } = options;
    const order = await buyer.call(orderEndpoints.createOrder, {
      body: { listingId: listing.id, ...(type === 'rental' && { startDate, endDate }) },
    });
    return { order, buyer, seller, listing };
  }

  async function payOrder(trade: Trade, behavior: CardBehavior = 'succeeds') {
    const card = await payments.addCard(trade.buyer.id, behavior);
    return callAsParty(trade, 'buyer', orderEndpoints.payOrder, { cardId: card.id });
  }

  const createHeldSale = (options?: TradeOptions) => createHold('sale', options);
  const createPaidSale = async (options?: TradeOptions) => payOrder(await createHeldSale(options));
  const createCompletedSale = async (options?: TradeOptions) =>
    confirmPickup(await createPaidSale(options));
  const createDisputedSale = async (options?: TradeOptions) =>
    openDispute(await createCompletedSale(options));

  const createHeldRental = (options?: TradeOptions) => createHold('rental', options);
  const createPaidRental = async (options?: TradeOptions) =>
    payOrder(await createHeldRental(options));
  const createPickedUpRental = async (options?: TradeOptions) =>
    confirmPickup(await createPaidRental(options));
  const createReturnedRental = async (options?: TradeOptions) =>
    markReturned(await createPickedUpRental(options));
  const createDamageDispute = async (options?: TradeOptions) =>
    reportDamage(await createReturnedRental(options));

  async function decideDispute(trade: Trade, decision: DisputeDecision): Promise<Trade> {
    await sendDecision(
      await server.createMember({ role: 'moderator' }),
      trade.order.disputes.at(-1).id,
      decision,
    );
    return { ...trade, order: await readOrder(trade) };
  }

  return {
    getToday,
    decideDispute,
    payOrder,
    createHeldSale,
    createPaidSale,
    createCompletedSale,
    createDisputedSale,
    createHeldRental,
    createPaidRental,
    createPickedUpRental,
    createReturnedRental,
    createDamageDispute,
  };
}
