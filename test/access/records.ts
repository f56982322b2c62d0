import { DAY_MS } from '@quadside/core/common';
import { searchEndpoints } from '@quadside/core/search';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { makeOffer, openThread, proposeMeetup, sendMessage } from '../support/chat';
import { insertStreetTable, publishHousing } from '../support/housing';
import { publishListing } from '../support/listings';
import { createOrderDriver, readOrder } from '../support/orders';
import { saveRequest } from '../support/requests';
import { decideCase, fileReport, listActions, writeReview } from '../support/safety';
import type { TestPayments } from '../support/testPayments';
import type { TestServer } from '../support/testServer';

const PRIVATE_TEXT = 'confidential';

export type Records = Awaited<ReturnType<typeof createRecords>>;

/** Creates one record of every kind. `owner` has the posts, and `partner` trades with them. */
export async function createRecords(server: TestServer, payments: TestPayments) {
  const owner = await server.createMember();
  const partner = await server.createMember();
  const moderator = await server.createMember({ role: 'moderator' });

  await insertStreetTable(server.context, server.campus.id);
  const sale = await publishListing(owner, { title: 'Mini fridge' });
  const rental = await publishListing(owner, { type: 'rental' });
  const housing = await publishHousing(owner);
  const request = await saveRequest(owner);
  const card = await payments.addCard(owner.id, 'succeeds');
  const savedSearch = await owner.call(searchEndpoints.saveSearch, {
    body: { criteria: { type: 'sale', text: PRIVATE_TEXT }, hasAlert: false },
  });

  const thread = await openThread(partner, { listingId: sale.id });
  const chatPhoto = await partner.uploadPhoto('private');
  await sendMessage(partner, thread.id, { kind: 'photo', photoId: chatPhoto.id });
  const message = await sendMessage(partner, thread.id, PRIVATE_TEXT);
  const offer = await makeOffer(partner, thread.id, 3000);
  const meetupProposal = {
    startsAt: addMilliseconds(server.clock.now(), DAY_MS).toISOString(),
    spot: 'Main library',
  };
  const meetup = await proposeMeetup(partner, thread.id, meetupProposal);

  const driver = createOrderDriver(server, payments);
  const parties = { buyer: partner, seller: owner };
  const paidOrder = await readOrder(await driver.createPaidSale(parties), 'seller');
  const { order: completedOrder } = await driver.createCompletedSale(parties);
  const { order: disputedOrder } = await driver.createDamageDispute(parties);
  await writeReview(partner, completedOrder.id, 1, PRIVATE_TEXT);

  const hiddenListing = await publishListing(owner, { title: PRIVATE_TEXT });
  const draftListing = await publishListing(owner, { title: PRIVATE_TEXT, isDraft: true });
  await fileReport(partner, 'listing', hiddenListing.id);
  await decideCase(moderator, hiddenListing.id, 'hide', PRIVATE_TEXT);
  const [action] = await listActions(moderator);
  await fileReport(partner, 'listing', sale.id, { note: PRIVATE_TEXT });

  const privateRecords = [card, thread, chatPhoto, paidOrder, disputedOrder.disputes[0]];
  return {
    owner,
    partner,
    moderator,
    sale,
    rental,
    hiddenListing,
    draftListing,
    housing,
    request,
    card,
    savedSearch,
    thread,
    chatPhoto,
    message,
    offer,
    meetup,
    meetupProposal,
    paidOrder,
    completedOrder,
    disputedOrder,
    action,
    /** Values that no caller may receive. */
    privateValues: [
      PRIVATE_TEXT,
      owner.email,
      partner.email,
      ...privateRecords.map(({ id }) => id),
    ],
    /** Values that only an unblocked, unsuspended member of the campus may receive. */
    campusValues: [sale.id, rental.id, housing.id, request.id],
  };
}
