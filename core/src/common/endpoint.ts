import { z } from 'zod';

/**
 * Who may call an endpoint:
 * - `public`: anyone.
 * - `session`: any signed-in user, including one who is suspended or has no profile yet.
 * - `member`: a signed-in, unsuspended user with a profile. This is the default.
 * - `moderator`: a member with the moderator role.
 */
export type AccessLevel = 'public' | 'session' | 'member' | 'moderator';

/** One REST route. The server validates with it and the app's client is typed by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  access?: AccessLevel;
  /** Overrides the default rate limit, which applies to each user on each route. */
  requestsPerMinute?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** When omitted, the endpoint responds with 204 No Content. */
  response?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client supplies it, before defaults and transforms are applied. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** The request as a route handler receives it, after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : undefined;

export const API_PREFIX = '/v1';

/** Response header with the server clock in epoch milliseconds. Countdowns are based on it. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** Returns the URL path of `endpoint`, with each `:name` segment replaced from `params`. */
export function buildEndpointPath(
  endpoint: Pick<Endpoint, 'path'>,
  params: Record<string, unknown> = {},
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_segment, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  return API_PREFIX + path;
}

/** Schema for a repeatable query parameter. `?a=1` and `?a=1&a=2` both parse to an array. */
export function createQueryArraySchema<Item extends z.ZodType>(item: Item) {
  return z.union([z.array(item).max(50), item.transform((value) => [value])]);
}
