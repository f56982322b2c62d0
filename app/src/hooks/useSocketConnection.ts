import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import type { Socket } from 'socket.io-client';
import { useAppServices } from '../services/appServices';
import { createSocket } from '../services/socket';
import { useIsOnline } from './useIsOnline';

const REJECTED_RETRY_DELAY_MS = 5000;

/** Keeps the session's socket connected while the device is online. */
export function useSocketConnection(token: string): Socket {
  const { apiUrl } = useAppServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const socket = useMemo(() => createSocket(apiUrl, token), [apiUrl, token]);
  const hasMissedEvents = useRef(false);

  useEffect(() => {
    if (!isOnline) {
      hasMissedEvents.current = true;
      return;
    }
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const refetchAccount = () => void queryClient.invalidateQueries({ queryKey: ['account'] });

    function handleConnect() {
      // The server does not replay the events that were sent while the socket was disconnected.
      if (hasMissedEvents.current) void queryClient.invalidateQueries();
    }
    function handleDisconnect(reason: Socket.DisconnectReason) {
      hasMissedEvents.current = true;
      // socket.io does not reconnect after the server closes a socket, as a suspension does.
      if (reason === 'io server disconnect') socket.connect();
    }
    function handleConnectError() {
      hasMissedEvents.current = true;
      if (socket.active) return;
      // The server rejected the handshake. If the session was revoked, this refetch signs out.
      refetchAccount();
      retryTimer = setTimeout(() => socket.connect(), REJECTED_RETRY_DELAY_MS);
    }

    const listeners = Object.entries({
      connect: handleConnect,
      disconnect: handleDisconnect,
      connect_error: handleConnectError,
      'account.update': refetchAccount,
    });
    for (const [name, listener] of listeners) socket.on(name, listener);
    socket.connect();
    return () => {
      clearTimeout(retryTimer);
      for (const [name, listener] of listeners) socket.off(name, listener);
      socket.disconnect();
    };
  }, [socket, isOnline, queryClient]);

  return socket;
}
