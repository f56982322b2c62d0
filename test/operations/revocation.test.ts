import { accountEndpoints } from '@quadside/core/accounts';
import { requestEndpoints } from '@quadside/core/requests';
import { once } from 'node:events';
import { afterAll, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.stop);
const replicaUrl = await server.startReplica();

it('refuses a cached session as soon as it signs out', async () => {
  const member = await server.createMember();
  await member.call(requestEndpoints.listRequests);
  await member.call(accountEndpoints.signOut);
  await expect(member.call(requestEndpoints.listRequests)).rejects.toMatchObject({ status: 401 });
});

it('refuses a session that another process has cached, once its socket there closes', async () => {
  const member = await server.createMember();
  const replicaClient = createApiClient(replicaUrl, member.token);
  await replicaClient.call(requestEndpoints.listRequests);
  const { socket } = await replicaClient.connectSocket();
  await Promise.all([once(socket, 'disconnect'), member.call(accountEndpoints.signOut)]);
  await expect(replicaClient.call(requestEndpoints.listRequests)).rejects.toMatchObject({
    status: 401,
  });
});
