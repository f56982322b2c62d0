import type { Endpoint } from '@quadside/core/common';
import type { PolicyName } from './policies';

/** One request to try as every kind of caller. A route can have several. */
export type RouteEntry = [
  endpoint: Endpoint,
  policy: PolicyName,
  input?: { params?: object; query?: object; body?: object },
];

/** Returns the input of a route whose `:id` is that of `record`. */
export function buildInput(record: { id: string }, body?: object) {
  return { params: { id: record.id }, body };
}
