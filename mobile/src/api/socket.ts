import { ApiError, type NotificationView } from '@intercity/api-client';
import type { ErrorBody } from '@intercity/domain/refusal';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { io } from 'socket.io-client';
import { endSession, useSession } from '../storage/session';
import { watchNetwork } from './network';
import { queryClient, refreshEverything } from './queryClient';
import { SERVER_URL } from './serverUrl';

const RETRY_DELAY = 3000;

export const socket = io(SERVER_URL, {
  autoConnect: false,
  auth: (give) => give({ token: useSession.getState().token }),
  transports: ['websocket', 'polling'],
  tryAllTransports: true,
  reconnectionDelayMax: RETRY_DELAY,
});

// "Online" means that our server answers, which a phone's signal bars do not tell.
onlineManager.setEventListener(() => undefined);

function connectIfSignedIn(): void {
  if (useSession.getState().token) socket.connect();
}

socket.on('connect', () => {
  onlineManager.setOnline(true);
  // Events sent while disconnected are not delivered later.
  void refreshEverything();
});
socket.on('disconnect', (reason) => {
  if (reason === 'io server disconnect') connectIfSignedIn();
});
socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
  if (error.data?.code === 'SIGN_IN_REQUIRED') return void endSession();
  onlineManager.setOnline(false);
  // Socket.IO does not retry by itself when the server turned it away.
  if (!socket.active) setTimeout(connectIfSignedIn, RETRY_DELAY);
});
socket.on('notify', ({ type }: NotificationView) => {
  // A message comes whole in an event of its own, and changes nothing else.
  if (type !== 'new_message') void refreshEverything();
});
socket.on('refresh', refreshEverything);

// A read that gets no answer says so sooner than the socket's own timeout.
queryClient.getQueryCache().subscribe((event) => {
  const error = event.type === 'updated' && event.action.type === 'error' && event.action.error;
  if (error instanceof ApiError && !error.status && socket.active && !socket.connected) {
    onlineManager.setOnline(false);
  }
});

/** Keeps the one socket open for as long as someone is signed in. */
export function useLiveConnection(): void {
  useEffect(() => {
    socket.connect();
    const stopWatching = watchNetwork((hasNetwork) => {
      if (hasNetwork) return connectIfSignedIn();
      socket.disconnect();
      onlineManager.setOnline(false);
    });
    return () => {
      stopWatching();
      socket.disconnect();
      onlineManager.setOnline(true);
    };
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useSocketEvent<Payload>(event: string, handler: (payload: Payload) => void): void {
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: Payload): void => handle(payload);
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }, [event]);
}
