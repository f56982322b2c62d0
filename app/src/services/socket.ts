import type { ClientEvent, ClientEventResult } from '@quadside/core/common';
import { createContext } from 'react';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import { createConnectionError, RequestError } from './requestError';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export const SocketContext = createContext<Socket | null>(null);

export function createSocket(apiUrl: string, token: string): Socket {
  return io(apiUrl, {
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
  });
}

/** Emits `event` and resolves with its acknowledgement. Rejects with a `RequestError`. */
export async function sendClientEvent<E extends ClientEvent>(
  socket: Socket,
  event: E,
  payload: z.input<E['payload']>,
): Promise<z.output<E['response']>> {
  const result: ClientEventResult<E> = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(event.name, payload)
    .catch(() => Promise.reject(createConnectionError()));
  if (!result.ok) throw new RequestError(result.status, result.error);
  return result.data;
}
