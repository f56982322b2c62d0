import type { ServerEventName, ServerEvents } from '@quadside/core/realtime';
import type { Server } from 'socket.io';

/** Every socket joins the rooms of its user, its session and, for a member, its campus. */
export type Room = `${'user' | 'session' | 'campus'}:${string}`;

/** Reaches connected sockets on every server process. */
export interface Realtime {
  emit<Name extends ServerEventName>(
    rooms: Room | [Room, ...Room[]],
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  /** Call it whenever access is revoked. Sockets and reads must then authenticate again. */
  disconnect(room: Room): void;
}

const REVOCATION_EVENT = 'access.revoked';

/** `onRevocation` runs on every server process after each `disconnect`. */
export function createRealtime(io: Server, onRevocation: () => void): Realtime {
  io.on(REVOCATION_EVENT, onRevocation);
  return {
    emit: (rooms, name, payload) => io.to(rooms).emit<string>(name, payload),
    disconnect(room) {
      onRevocation();
      io.serverSideEmit(REVOCATION_EVENT);
      io.in(room).disconnectSockets(true);
    },
  };
}

/** Returns a `Realtime` that holds its calls until `flush` forwards them to `target`. */
export function createBufferedRealtime(target: Realtime): Realtime & { flush(): void } {
  const calls: (() => void)[] = [];
  return {
    emit: (rooms, name, payload) => calls.push(() => target.emit(rooms, name, payload)),
    disconnect: (room) => calls.push(() => target.disconnect(room)),
    flush: () => calls.forEach((call) => call()),
  };
}
