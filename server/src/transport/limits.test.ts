import { accountEndpoints } from '@quadside/core/accounts';
import { afterAll, expect, it } from 'vitest';
import { saveRequest } from '../../../test/support/requests';
import { startTestServer } from '../../../test/support/testServer';

// Lowers the limit on reads from 1,200 to 3 a minute.
const server = await startTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '0.0025' } });
afterAll(server.stop);

async function createExhaustedMember() {
  const member = await server.createMember();
  for (let requestCount = 0; requestCount < 3; requestCount++)
    await member.call(accountEndpoints.getAccount);
  return member;
}

it('refuses a member who exceeds the rate limit', async () => {
  const member = await createExhaustedMember();
  await expect(member.call(accountEndpoints.getAccount)).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
  });
});

it('does not limit another member at the same IP address', async () => {
  await createExhaustedMember();
  const otherMember = await server.createMember();
  expect(await otherMember.call(accountEndpoints.getAccount)).toMatchObject({ id: otherMember.id });
});

it('refuses a JSON body above the size limit', async () => {
  await expect(
    saveRequest(await server.createMember(), { description: 'a'.repeat(300_000) }),
  ).rejects.toMatchObject({ status: 413, code: 'too_large' });
});
