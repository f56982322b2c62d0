import type { ServerEventName, ServerEvents } from '@quadside/core/realtime';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { Socket } from 'socket.io-client';
import { SocketContext } from '../services/socket';
import { useRequiredContext } from './useRequiredContext';

export function useSocket(): Socket {
  return useRequiredContext(SocketContext, 'SocketContext');
}

/** Calls `handler` for each `name` event while the component is mounted. */
export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const handlePayload = (payload: ServerEvents[Name]) => handleEvent(payload);
    socket.on<string>(name, handlePayload);
    return () => void socket.off<string>(name, handlePayload);
  }, [socket, name]);
}

export function useIsSocketConnected(): boolean {
  const socket = useSocket();
  const subscribeToConnection = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => void socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );
  return useSyncExternalStore(subscribeToConnection, () => socket.connected);
}
