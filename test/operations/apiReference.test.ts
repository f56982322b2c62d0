import { openApiEndpoint } from '@quadside/server/transport/openApi';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { renderApiReference } from './apiReference';

const server = await startTestServer();
afterAll(server.stop);

it('matches docs/api.md, which `npm run docs:api` regenerates', async () => {
  const reference = renderApiReference(
    server.instance.endpoints,
    await server.visitor.call(openApiEndpoint),
  );
  await expect(reference).toMatchFileSnapshot('../../docs/api.md');
});
