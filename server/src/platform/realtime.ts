import type { ServerEventName, ServerEvents } from '@quadside/core/realtime';
import type { Server } from 'socket.io';

/** Every socket joins the rooms of its user, its session and, for a member, its campus. */
export type Room = `${'user' | 'session' | 'campus'}:${string}`;

export type SocketCommand =
  | { type: 'emit'; rooms: Room | Room[]; name: ServerEventName; payload: unknown }
  | { type: 'disconnect'; room: Room };

/** Reaches connected sockets on every server process. */
export interface Realtime {
  emit<Name extends ServerEventName>(
    rooms: Room | [Room, ...Room[]],
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  /** Call it whenever access is revoked. Sockets and reads must then authenticate again. */
  disconnect(room: Room): void;
  /** Runs `commands` in order. They reach the other processes as one message. */
  sendCommands(commands: SocketCommand[]): void;
}

const COMMANDS_EVENT = 'commands';

export function createRealtime(sendCommands: Realtime['sendCommands']): Realtime {
  return {
    emit: (rooms, name, payload) => sendCommands([{ type: 'emit', rooms, name, payload }]),
    disconnect: (room) => sendCommands([{ type: 'disconnect', room }]),
    sendCommands,
  };
}

/** `onRevocation` runs on every server process at each `disconnect`. */
export function connectRealtime(io: Server, onRevocation: () => void): Realtime {
  function runLocally(commands: SocketCommand[]): void {
    for (const command of commands) {
      if (command.type === 'emit') {
        io.local.to(command.rooms).emit<string>(command.name, command.payload);
      } else {
        onRevocation();
        io.local.in(command.room).disconnectSockets(true);
      }
    }
  }

  io.on(COMMANDS_EVENT, runLocally);
  return createRealtime((commands) => {
    runLocally(commands);
    io.serverSideEmit(COMMANDS_EVENT, commands);
  });
}
