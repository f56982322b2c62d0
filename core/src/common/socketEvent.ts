import type { z } from 'zod';
import type { ApiErrorBody } from './apiError';

/** One client-to-server socket event. Only members may send one. */
export interface ClientEvent {
  name: string;
  payload: z.ZodType;
  response: z.ZodType;
}

/** The acknowledgement of a `ClientEvent`. */
export type ClientEventResult<E extends ClientEvent> =
  { ok: true; data: z.output<E['response']> } | { ok: false; status: number; error: ApiErrorBody };

export function defineClientEvent<const E extends ClientEvent>(event: E): E {
  return event;
}
