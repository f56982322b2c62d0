import {
  API_PREFIX,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
} from '@quadside/core/common';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { authorizeToken } from './access';
import type { MemberCache } from './memberCache';

declare module 'fastify' {
  interface FastifyRequest {
    user: SessionUser | undefined;
  }
}

const READS_PER_MINUTE = 1200;
const WRITES_PER_MINUTE = 240;
// Visitors are limited by IP address, and a whole residence can share one.
const PUBLIC_REQUESTS_PER_MINUTE = 6000;

type RouteInput<E extends Endpoint> = EndpointRequest<E> & {
  user: E extends { access: 'public' } ? undefined : SessionUser;
  request: FastifyRequest;
};

type RouteResult<E extends Endpoint> = E extends { response: object }
  ? Promise<EndpointResponse<E>>
  : Promise<void>;

export interface Router {
  /** Adds a JSON route. The handler's result is serialized with `endpoint.response`. */
  addRoute<E extends Endpoint>(
    endpoint: E,
    handler: (input: RouteInput<E>) => RouteResult<E>,
  ): void;
  /** Adds a route that sends its own reply: a page, a redirect or a file. */
  addRawRoute<E extends Endpoint>(
    endpoint: E,
    handler: (input: RouteInput<E>, reply: FastifyReply) => FastifyReply | Promise<unknown>,
  ): void;
}

export function getRequestsPerMinute(endpoint: Endpoint): number {
  if (endpoint.requestsPerMinute) return endpoint.requestsPerMinute;
  if (endpoint.access === 'public') return PUBLIC_REQUESTS_PER_MINUTE;
  return endpoint.method === 'GET' ? READS_PER_MINUTE : WRITES_PER_MINUTE;
}

function buildRouteSchema({
  summary,
  access,
  params,
  query,
  body,
  response,
}: Endpoint): FastifySchema {
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(response && { response: { 200: response } }),
  };
}

export function createRouter(
  app: FastifyInstance,
  context: Context,
  memberCache: MemberCache,
): Router & { endpoints: Endpoint[] } {
  const endpoints: Endpoint[] = [];
  app.decorateRequest('user', undefined);

  const addRawRoute: Router['addRawRoute'] = (endpoint, handler) => {
    const accessLevel = endpoint.access ?? 'member';
    const maxRequests = Math.ceil(
      getRequestsPerMinute(endpoint) * context.settings.rateLimitMultiplier,
    );
    // Writes and moderator routes always check the database.
    const usesCache = accessLevel === 'member' && endpoint.method === 'GET';
    endpoints.push(endpoint);
    app.route({
      method: endpoint.method,
      url: API_PREFIX + endpoint.path,
      schema: buildRouteSchema(endpoint),
      config: { rateLimit: { max: maxRequests } },
      async onRequest(request) {
        if (accessLevel === 'public') return;
        const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
        const authorizeRequest = () => authorizeToken(context, token, accessLevel);
        request.user = await (usesCache
          ? memberCache.getOrLoad(token, authorizeRequest)
          : authorizeRequest());
      },
      handler(request, reply) {
        const { params, query, body, user } = request;
        // Fastify has validated each part against `endpoint`, but types them as unknown.
        const input = { params, query, body, user, request } as unknown as RouteInput<
          typeof endpoint
        >;
        return handler(input, reply);
      },
    });
  };

  const addRoute: Router['addRoute'] = (endpoint, handler) =>
    addRawRoute(endpoint, async (input, reply) => {
      const result = await handler(input);
      return endpoint.response ? result : reply.code(204).send();
    });

  return { addRoute, addRawRoute, endpoints };
}
