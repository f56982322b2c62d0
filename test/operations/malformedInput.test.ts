import { buildEndpointPath } from '@quadside/core/common';
import { encodeCursor } from '@quadside/server/platform/cursor';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { listAccountEntries } from '../access/accountEntries';
import { listPostEntries } from '../access/postEntries';
import { createRecords } from '../access/records';
import { listSafetyEntries } from '../access/safetyEntries';
import { listChatEntries, listEventEntries, listOrderEntries } from '../access/tradeEntries';
import { createTestPayments } from '../support/testPayments';
import { startTestServer } from '../support/testServer';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const VALUES_PER_FIELD = Number(process.env.FUZZ_VALUES_PER_FIELD ?? 6);

const MALFORMED_VALUES = [
  ...[undefined, null, true, [], [[]], [null], {}],
  ...[-1, 0, 1.5, 2 ** 31, 1e21],
  ...['', ' ', 'a\u0000b', '%', '\\', "'; --", 'a & !b:*', '😀', 'é'.repeat(2500), 'NaN'],
  ...['0000-00-00', '2027-02-30', '2099-12-31', '9999-12-31T23:59:59Z', randomUUID()],
  ...[[], [2 ** 40], ['a\u0000b', 'x'], [2 ** 40, randomUUID()], [-1, -1, -1]].map(encodeCursor),
];

const payments = createTestPayments();
const server = await startTestServer({ payments, environment: { RATE_LIMIT_MULTIPLIER: '1000' } });
afterAll(server.stop);

const records = await createRecords(server, payments);
// The access test proves that these entries cover every route, and gives each a valid input.
const routeEntries = [
  ...(await listAccountEntries(records)),
  ...listPostEntries(records),
  ...listChatEntries(records),
  ...listOrderEntries(records),
  ...listSafetyEntries(records),
];

let sampleCount = 0;
function sampleMalformedValues() {
  const length = Math.min(VALUES_PER_FIELD, MALFORMED_VALUES.length);
  const subsets = fc.shuffledSubarray(MALFORMED_VALUES, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed: SEED + sampleCount++, numRuns: 1 })[0];
}

/** Returns copies of `validValue` in which one field, at any depth, is malformed. */
function listMutations(validValue = {}, schema = undefined) {
  return Object.keys({ ...schema?.shape, ...validValue }).flatMap((name) => {
    const field = validValue[name];
    const nestedMutations = field?.constructor === Object ? listMutations(field) : [];
    return [...sampleMalformedValues(), ...nestedMutations].map((value) => ({
      ...validValue,
      [name]: value,
    }));
  });
}

for (const [endpoint, , validInput = {}] of routeEntries) {
  const inputs = ['params', 'query', 'body']
    .filter((part) => endpoint[part])
    .flatMap((part) =>
      listMutations(validInput[part], endpoint[part]).map((value) => ({
        ...validInput,
        [part]: value,
      })),
    );
  if (inputs.length === 0) continue;

  it(`${endpoint.method} ${endpoint.path} responds to malformed fields without a server error`, async () => {
    const callers =
      endpoint.access === 'moderator' ? [records.moderator] : [records.owner, records.partner];
    for (const input of inputs) {
      for (const response of await Promise.all(
        callers.map((caller) => caller.send(endpoint, input)),
      )) {
        expect(
          response.status,
          `${JSON.stringify(input)} gave ${await response.text()}`,
        ).toBeLessThan(500);
      }
    }
  });
}

for (const [event, , validPayload] of listEventEntries(records)) {
  it(`${event.name} acknowledges malformed payloads without a server error`, async () => {
    const { socket } = await records.partner.connectSocket();
    for (const payload of [...MALFORMED_VALUES, ...listMutations(validPayload)]) {
      expect(
        await socket.emitWithAck(event.name, payload),
        JSON.stringify(payload),
      ).not.toMatchObject({ status: 500 });
    }
  });
}

it.each([
  ['truncated JSON', 'application/json', '{"a":'],
  ['JSON null', 'application/json', 'null'],
  ['deeply nested JSON', 'application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['a form', 'application/x-www-form-urlencoded', 'a=%&a=2'],
  ['truncated multipart', 'multipart/form-data; boundary=x', '--x\r\nContent-Disposition: form'],
  ['an unsupported type', 'application/xml', '<a/>'],
])(
  'responds to a body of %s without a server error, on every route that takes one',
  async (_name, contentType, body) => {
    const { token } = records.moderator;
    for (const endpoint of server.instance.endpoints.filter(({ method }) =>
      method.startsWith('P'),
    )) {
      const url = server.apiUrl + buildEndpointPath(endpoint, { id: randomUUID() });
      const response = await fetch(url, {
        method: endpoint.method,
        headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
        body,
      });
      expect(response.status, `${endpoint.path} gave ${await response.text()}`).toBeLessThan(500);
    }
  },
);
