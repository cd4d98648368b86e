const listeners: (() => unknown)[] = [];

/** Stands in for `api/socket`. */
export const socket = {
  connected: false,
  emit: jest.fn(),
  emitWithAck: jest.fn(),
  timeout: () => socket,
  on: (_connect: string, listener: () => unknown) => listeners.push(listener),
};

export function reconnect() {
  socket.connected = true;
  return Promise.all(listeners.map((listener) => listener()));
}
