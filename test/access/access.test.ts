import { paymentEndpoints } from '@quadside/core/payments';
import { afterAll, describe, expect, it } from 'vitest';
import { sendEvent } from '../support/chat';
import { insertStreetTable } from '../support/housing';
import { createTestPayments } from '../support/testPayments';
import { startTestServer } from '../support/testServer';
import { listAccountEntries } from './accountEntries';
import { createCallers, POLICIES } from './policies';
import { listPostEntries } from './postEntries';
import { createRecords } from './records';
import { listSafetyEntries } from './safetyEntries';
import { listChatEntries, listEventEntries, listOrderEntries } from './tradeEntries';

const payments = createTestPayments();
const server = await startTestServer({ payments });
afterAll(server.stop);

const otherCampus = await server.createCampus();
await insertStreetTable(server.context, otherCampus.id);
const records = await createRecords(server, payments);

const formatRoute = ({ method, path }) => `${method} ${path}`;

const routeEntries = [
  ...(await listAccountEntries(records)),
  ...listPostEntries(records),
  ...listChatEntries(records),
  ...listOrderEntries(records),
  ...listSafetyEntries(records),
];
const eventEntries = listEventEntries(records);

/** Runs `attempt` as each kind of caller, and returns the results by kind. */
async function attemptAsEachCaller(attempt) {
  const callers = await createCallers(server, records.owner, otherCampus.id);
  const resultByKind = {};
  for (const [kind, caller] of Object.entries(callers))
    resultByKind[kind] = await attempt(caller, kind);
  return resultByKind;
}

/** Returns the outcome of `response`, or a description of what it leaked to a caller of `kind`. */
async function getOutcome(response, kind) {
  const body = await response.text();
  const { privateValues, campusValues } = records;
  const hiddenValues = kind === 'unrelated' ? privateValues : [...privateValues, ...campusValues];
  const leakedValue = hiddenValues.find((value) => body.includes(value));
  if (leakedValue) return `leaked ${leakedValue}`;
  return response.status < 400 ? 'allowed' : response.status;
}

it('has an entry for every route of the server', () => {
  const coveredRoutes = routeEntries.map(([endpoint]) => formatRoute(endpoint));
  const routes = server.instance.endpoints.map(formatRoute);
  expect(routes.filter((route) => !coveredRoutes.includes(route))).toEqual([]);
});

it('has an entry for every socket event of the server', () => {
  const coveredNames = eventEntries.map(([event]) => event.name);
  const names = server.instance.clientEvents.map((event) => event.name);
  expect(names.filter((name) => !coveredNames.includes(name))).toEqual([]);
});

// These show that the refusals below are about access, and not about a wrong id or an empty list.
describe('an entitled caller', () => {
  const entitledCallerByPolicy = {
    privateRecord: records.owner,
    privateSessionRecord: records.owner,
    moderatorRecord: records.moderator,
  };

  for (const [endpoint, policy, input] of routeEntries) {
    const caller = entitledCallerByPolicy[policy];
    if (caller && endpoint.method === 'GET') {
      it(`reads ${formatRoute(endpoint)}`, async () => {
        expect((await caller.send(endpoint, input)).status).toBe(200);
      });
    }
    if (policy === 'campusList') {
      it(`finds a post in ${formatRoute(endpoint)}`, async () => {
        const body = await (await records.partner.send(endpoint, input)).text();
        expect(body).toMatch(new RegExp(records.campusValues.join('|')));
      });
    }
  }
});

describe('every other caller', () => {
  for (const [endpoint, policy, input] of routeEntries) {
    it(`${formatRoute(endpoint)} follows ${policy}`, async () => {
      const outcomes = await attemptAsEachCaller(async (caller, kind) =>
        getOutcome(await caller.send(endpoint, input), kind),
      );
      expect(outcomes).toEqual(POLICIES[policy]);
    });
  }

  for (const [event, policy, payload] of eventEntries) {
    it(`${event.name} follows ${policy}`, async () => {
      const outcomes = await attemptAsEachCaller((caller) =>
        sendEvent(caller, event, payload).then(
          () => 'allowed',
          // A refused handshake has only its error code, as the message.
          (error) => (error.message === 'unauthenticated' ? 401 : error.status),
        ),
      );
      expect(outcomes).toEqual(POLICIES[policy]);
    });
  }
});

it('keeps a card that another member asks to remove', async () => {
  const { owner, partner, card } = records;
  await partner.call(paymentEndpoints.removeCard, { params: { cardId: card.id } });
  expect(await payments.listCards(owner.id)).toMatchObject([{ id: card.id }]);
});
