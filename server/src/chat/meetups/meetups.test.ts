import { chatEndpoints } from '@quadside/core/chat';
import { orderEndpoints } from '@quadside/core/orders';
import { describe, expect, it } from 'vitest';
import { insertBlock } from '../../../../test/support/accounts';
import {
  answerMeetup,
  createAttachedListingThread,
  createListingThread,
  getThread,
  proposeMeetup,
} from '../../../../test/support/chat';
import { callAsParty, confirmPickup } from '../../../../test/support/orders';
import { setUpOrderTests } from '../../../../test/support/orderTestServer';

/** 4:30 pm on campus. Each test starts at noon of that day. */
const PROPOSAL = { startsAt: '2027-03-01T21:30:00.000Z', spot: 'Main library' };
const LATER_PROPOSAL = { startsAt: '2027-03-02T15:00:00.000Z', spot: 'Gym' };

const { server, driver, listEmails } = await setUpOrderTests();

async function createAgreedMeetup(createThread = createListingThread) {
  const thread = await createThread(server);
  const { id } = await proposeMeetup(thread.buyer, thread.threadId, PROPOSAL);
  return { ...thread, meetup: await answerMeetup(thread.seller, id) };
}

async function getOrderPlan({ buyer, order }) {
  const params = { id: order.id };
  return (await buyer.call(chatEndpoints.getOrderMeetupPlan, { params })).meetupPlan;
}

function proposeFromOrder({ buyer, order }, body = PROPOSAL) {
  return buyer.call(chatEndpoints.proposeOrderMeetup, { params: { id: order.id }, body });
}

describe('agreeing', () => {
  it('keeps the agreed meet-up until another suggestion is accepted', async () => {
    const { seller, threadId } = await createAgreedMeetup();
    await proposeMeetup(seller, threadId, LATER_PROPOSAL);
    const { meetupPlan } = await getThread(seller, threadId);
    expect(meetupPlan).toMatchObject({ agreed: PROPOSAL, proposed: LATER_PROPOSAL });
  });

  it('replaces the agreed meet-up with an accepted suggestion', async () => {
    const { buyer, seller, threadId } = await createAgreedMeetup();
    await answerMeetup(buyer, (await proposeMeetup(seller, threadId, LATER_PROPOSAL)).id);
    const { meetupPlan } = await getThread(seller, threadId);
    expect(meetupPlan).toMatchObject({ agreed: LATER_PROPOSAL, proposed: null });
  });

  it('refuses the acceptance of a replaced suggestion', async () => {
    const { buyer, seller, threadId } = await createListingThread(server);
    const { id } = await proposeMeetup(buyer, threadId, PROPOSAL);
    await proposeMeetup(buyer, threadId, LATER_PROPOSAL);
    await expect(answerMeetup(seller, id)).rejects.toMatchObject({ code: 'meetup_closed' });
  });

  it('refuses an acceptance by the proposer', async () => {
    const { buyer, threadId } = await createListingThread(server);
    const { id } = await proposeMeetup(buyer, threadId, PROPOSAL);
    await expect(answerMeetup(buyer, id)).rejects.toMatchObject({ code: 'own_meetup' });
  });

  it('refuses a time that has passed', async () => {
    const { buyer, threadId } = await createListingThread(server);
    server.clock.setTime(LATER_PROPOSAL.startsAt);
    await expect(proposeMeetup(buyer, threadId, PROPOSAL)).rejects.toMatchObject({
      fields: { startsAt: 'That time has passed. Choose a later one.' },
    });
  });
});

describe('on an order', () => {
  async function createBlockedSale() {
    const trade = await driver.createPaidSale();
    await insertBlock(server.context, trade.seller, trade.buyer);
    return trade;
  }

  it('shows a meet-up that was agreed before payment', async () => {
    const trade = await driver.createPaidSale(await createAgreedMeetup());
    expect(await getOrderPlan(trade)).toMatchObject({ purpose: 'pickup', agreed: PROPOSAL });
  });

  it('does not carry a meet-up over to a second order', async () => {
    const firstTrade = await driver.createPaidSale(await createAgreedMeetup());
    await callAsParty(firstTrade, 'buyer', orderEndpoints.cancelOrder);
    expect(await getOrderPlan(await driver.createPaidSale(firstTrade))).toMatchObject({
      agreed: null,
    });
  });

  it('plans the return on the last day once a rental is picked up', async () => {
    const trade = await driver.createPaidRental();
    await answerMeetup(trade.seller, (await proposeFromOrder(trade)).id);
    await confirmPickup(trade);
    await proposeFromOrder(trade, LATER_PROPOSAL);
    expect(await getOrderPlan(trade)).toMatchObject({
      suggestedDate: '2027-03-03',
      agreed: null,
      proposed: { purpose: 'return' },
    });
  });

  it('has no plan after a sale is completed', async () => {
    expect(await getOrderPlan(await driver.createCompletedSale())).toBeNull();
  });

  it('lets the parties agree across a block', async () => {
    const trade = await createBlockedSale();
    await answerMeetup(trade.seller, (await proposeFromOrder(trade)).id);
    expect(await getOrderPlan(trade)).toMatchObject({ agreed: PROPOSAL });
  });

  it('points to the order, and emits no chat event, across a block', async () => {
    const trade = await createBlockedSale();
    const { listEvents } = await trade.seller.connectSocket();
    await proposeFromOrder(trade);
    await expect
      .poll(() => listEvents('notification.new').at(-1))
      .toMatchObject({ notification: { kind: 'offer', target: { id: trade.order.id } } });
    expect(listEvents('message.new')).toEqual([]);
  });

  it('refuses free text as the spot across a block', async () => {
    const proposal = { ...PROPOSAL, spot: 'Why did you block me' };
    await expect(proposeFromOrder(await createBlockedSale(), proposal)).rejects.toMatchObject({
      fields: { spot: 'Choose one of the listed spots.' },
    });
  });
});

describe("on an order for a listing that was attached in a request's thread", () => {
  async function createPaidTrade() {
    const thread = await createAgreedMeetup(createAttachedListingThread);
    return { ...thread, ...(await driver.createPaidSale(thread)) };
  }

  it('shows the meet-up that was agreed in that thread', async () => {
    expect(await getOrderPlan(await createPaidTrade())).toMatchObject({ agreed: PROPOSAL });
  });

  it('replaces that meet-up with one that is agreed from the order', async () => {
    const trade = await createPaidTrade();
    await answerMeetup(trade.seller, (await proposeFromOrder(trade, LATER_PROPOSAL)).id);
    const { meetupPlan } = await getThread(trade.buyer, trade.threadId);
    expect(meetupPlan).toMatchObject({ agreed: LATER_PROPOSAL });
  });

  it('links that thread to the order', async () => {
    const { buyer, threadId, order } = await createPaidTrade();
    expect((await getThread(buyer, threadId)).order).toEqual({ id: order.id, isOpen: true });
  });
});

describe('reminders', () => {
  async function sweepAt(time: string) {
    server.clock.setTime(time);
    await Promise.all([server.runSweeps(), server.runSweeps()]);
  }

  const countReminders = async (member) =>
    (await listEmails(member, 'Pickup at 4:30\u00a0pm')).length;

  it('reminds each member once, an hour before', async () => {
    const { buyer, seller } = await createAgreedMeetup();
    await sweepAt('2027-03-01T20:25:00Z');
    expect(await countReminders(buyer)).toBe(0);
    await sweepAt('2027-03-01T20:31:00Z');
    expect([await countReminders(buyer), await countReminders(seller)]).toEqual([1, 1]);
  });

  it.each([
    ['it was called off', ({ buyer, meetup }) => answerMeetup(buyer, meetup.id, 'cancelled')],
    ['the item was picked up', (thread) => driver.createCompletedSale(thread)],
    [
      'someone else bought the item',
      ({ seller, listing }) => driver.createPaidSale({ seller, listing }),
    ],
    ['one blocked the other', ({ buyer, seller }) => insertBlock(server.context, seller, buyer)],
  ])('sends none when %s', async (_name, changeState) => {
    const thread = await createAgreedMeetup();
    await changeState(thread);
    await sweepAt('2027-03-01T20:31:00Z');
    expect(await countReminders(thread.buyer)).toBe(0);
  });
});
