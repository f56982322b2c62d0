import { chatEndpoints } from '@quadside/core/chat';
import { housingEndpoints } from '@quadside/core/housing';
import { mediaEndpoints } from '@quadside/core/media';
import { orderEndpoints } from '@quadside/core/orders';
import { requestEndpoints } from '@quadside/core/requests';
import { searchEndpoints } from '@quadside/core/search';
import { getUser } from '@quadside/server/accounts/users';
import { parseSettings } from '@quadside/server/platform/settings';
import { startServer } from '@quadside/server/startServer';
import { createRecords } from '../access/records';
import { signInUser } from '../support/accounts';
import { getFreePort } from '../support/ports';
import { createTestPayments } from '../support/testPayments';
import { startTestServer } from '../support/testServer';

/** Reads the records of `member` through the API. */
async function readMemberData(member) {
  const listItems = async (endpoint, input = {}) => (await member.call(endpoint, input)).items;
  const listings = await listItems(searchEndpoints.listMemberListings, {
    params: { id: member.id },
  });
  const orders = await listItems(orderEndpoints.listOrders);
  const threads = await listItems(chatEndpoints.listThreads);
  const photoResponse = await member.send(mediaEndpoints.getPublicPhoto, {
    params: { id: listings[0].coverPhoto.id, size: 'thumbnail' },
  });
  return {
    listings,
    orders: await Promise.all(
      orders.map(({ id }) => member.call(orderEndpoints.getOrder, { params: { id } })),
    ),
    messages: await Promise.all(
      threads.map(({ id }) => listItems(chatEndpoints.listMessages, { params: { id } })),
    ),
    housing: await listItems(housingEndpoints.listOwnHousing),
    requests: await listItems(requestEndpoints.listRequests),
    thumbnail: Buffer.from(await photoResponse.arrayBuffer()).toString('base64'),
  };
}

/** Starts a server that has one record of every kind, and takes a snapshot of one member's data. */
export async function startPopulatedServer() {
  const payments = createTestPayments();
  const server = await startTestServer({ payments });
  const { owner } = await createRecords(server, payments);
  await server.runSweeps();
  const snapshot = {
    memberId: owner.id,
    time: server.clock.now().toISOString(),
    data: await readMemberData(owner),
  };
  return { server, snapshot };
}

/** Starts a server on restored `resources`, and reads the data of `snapshot`'s member at its time. */
export async function readRestoredData(resources, { memberId, time }) {
  const settings = parseSettings(resources.buildEnvironment(await getFreePort()));
  const { context, stop } = await startServer({ settings, clock: { now: () => new Date(time) } });
  try {
    return await readMemberData(await signInUser(context, await getUser(context, memberId)));
  } finally {
    await stop();
  }
}
