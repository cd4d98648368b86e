import { io, type Socket } from 'socket.io-client';
import request from 'supertest';

const openSockets: Socket[] = [];

export function closeSockets() {
  for (const socket of openSockets.splice(0)) socket.close();
}

export function nextEvent<Payload = Record<string, unknown>>(socket: Socket, event: string) {
  return new Promise<Payload>((resolve) => socket.once(event, resolve));
}

/** Calls the server over real HTTP and sockets, as one caller. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  get(path: string, query: object = {}) {
    return this.call('get', path).query(query);
  }

  post(path: string, body?: object) {
    return this.call('post', path).send(body);
  }

  put(path: string, body?: object) {
    return this.call('put', path).send(body);
  }

  patch(path: string, body?: object) {
    return this.call('patch', path).send(body);
  }

  delete(path: string, body?: object) {
    return this.call('delete', path).send(body);
  }

  upload(path: string, file: Buffer, fields: Record<string, string> = {}) {
    return this.call('post', path).field(fields).attach('file', file, 'photo.jpg');
  }

  connect() {
    const socket = io(this.url, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    openSockets.push(socket);
    return new Promise<Socket>((resolve, reject) => {
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    });
  }

  call(method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string) {
    const call = request(this.url)[method](path);
    return this.token ? call.auth(this.token, { type: 'bearer' }) : call;
  }
}

/** The body of a call that must succeed. */
export async function ok(call: request.Test) {
  const { ok: succeeded, status, body } = await call;
  if (!succeeded) throw new Error(`${call.method} ${call.url}: ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The status and body of a call that must be refused. */
export async function refused(call: request.Test) {
  const { clientError, status, body } = await call;
  if (!clientError) throw new Error(`${call.method} ${call.url} answered ${status}, not a refusal`);
  return { status, ...body };
}
