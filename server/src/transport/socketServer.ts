import { type ClientEvent, type ClientEventResult, MINUTE_MS } from '@quadside/core/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import { Server, type Socket } from 'socket.io';
import type { z } from 'zod';
import type { SessionUser } from '../accounts/sessions';
import type { Context } from '../context';
import { createRateLimitError } from '../platform/errors';
import type { Logger } from '../platform/logger';
import type { Room } from '../platform/realtime';
import { authorizeToken } from './access';
import { parseInput, toApiError } from './errorMapping';

const MAX_PACKET_BYTES = 64 * 1024;
const EVENTS_PER_MINUTE = 600;

export interface ClientEventRouter {
  /** Adds a client-to-server socket event. The handler's result is sent as the acknowledgement. */
  addClientEvent<E extends ClientEvent>(
    event: E,
    handler: (
      user: SessionUser,
      payload: z.output<E['payload']>,
    ) => Promise<z.output<E['response']>>,
  ): void;
}

export function createSocketServer(adapterPool: pg.Pool, logger: Logger): Server {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket adapter error'),
    }),
  });
}

function listRooms(user: SessionUser): Room[] {
  const rooms: Room[] = [`user:${user.id}`, `session:${user.sessionId}`];
  return user.suspended ? rooms : [...rooms, `campus:${user.campusId}`];
}

/** Authenticates connections by `auth.token` in the handshake and dispatches their events. */
export function createClientEventRouter(
  io: Server,
  context: Context,
): ClientEventRouter & { clientEvents: ClientEvent[] } {
  const clientEvents: ClientEvent[] = [];
  const eventCountByUserId = new LRUCache<string, number>({
    max: 50_000,
    ttl: MINUTE_MS,
    noUpdateTTL: true,
  });

  async function authorizeEvent(socket: Socket): Promise<SessionUser> {
    const user = await authorizeToken(context, socket.handshake.auth.token, 'member');
    const eventCount = (eventCountByUserId.get(user.id) ?? 0) + 1;
    eventCountByUserId.set(user.id, eventCount);
    if (eventCount > EVENTS_PER_MINUTE * context.settings.rateLimitMultiplier)
      throw createRateLimitError();
    return user;
  }

  io.use(async (socket, next) => {
    try {
      const user = await authorizeToken(context, socket.handshake.auth.token, 'session');
      await socket.join(listRooms(user));
      next();
    } catch (error) {
      next(new Error(toApiError(error, context.logger).code));
    }
  });

  const addClientEvent: ClientEventRouter['addClientEvent'] = (event, handler) => {
    async function handleEvent(
      socket: Socket,
      payload: unknown,
    ): Promise<ClientEventResult<ClientEvent>> {
      try {
        const user = await authorizeEvent(socket);
        const data = await handler(
          user,
          parseInput<(typeof event)['payload']>(event.payload, payload),
        );
        return { ok: true, data: event.response.parse(data) };
      } catch (error) {
        const apiError = toApiError(error, context.logger);
        return { ok: false, status: apiError.status, error: apiError.toBody() };
      }
    }

    clientEvents.push(event);
    io.on('connection', (socket) => {
      socket.on(event.name, async (payload: unknown, acknowledge: unknown) => {
        const result = await handleEvent(socket, payload);
        if (typeof acknowledge === 'function') acknowledge(result);
      });
    });
  };

  return { addClientEvent, clientEvents };
}
