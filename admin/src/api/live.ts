import { SECOND } from '@intercity/domain/durations';
import type { ErrorBody } from '@intercity/domain/refusal';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { io } from 'socket.io-client';
import { reloadPage } from './queryClient';
import { endSession, useSession } from './session';

const RECONNECT_EVERY = 3 * SECOND;

/** Keeps every queue current while an operator is signed in. */
export function useLiveQueues(): void {
  const { token } = useSession();
  useEffect(() => {
    // Socket.IO's own retries stop once the server turns a socket away, and an SOS must get through.
    const socket = io({ auth: { token }, transports: ['websocket'], reconnection: false });
    const reconnecting = setInterval(() => socket.connect(), RECONNECT_EVERY);
    socket.on('refresh', reloadPage);
    socket.on('connect', () => {
      onlineManager.setOnline(true);
      void reloadPage();
    });
    socket.on('connect_error', ({ data }: Error & { data?: ErrorBody }) =>
      data?.code === 'SIGN_IN_REQUIRED' ? endSession() : onlineManager.setOnline(false),
    );
    return () => {
      clearInterval(reconnecting);
      socket.close();
      onlineManager.setOnline(navigator.onLine);
    };
  }, [token]);
}

export const useIsOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
