import { defineEndpoint } from '@quadside/core/common';
import type { Router } from './router';

export const openApiEndpoint = defineEndpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Read the OpenAPI 3.1 document of this API',
  access: 'public',
  requestsPerMinute: 60,
});

export function registerOpenApiRoute(router: Router): void {
  router.addRawRoute(openApiEndpoint, (_input, reply) => reply.send(reply.server.swagger()));
}
