import { MAX_BODY_KILOBYTES } from '@intercity/domain/limits';
import { type OnGatewayConnection, type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import type { Server, Socket } from 'socket.io';
import type { Caller } from '../access/caller';
import { bearerToken, Tokens } from '../access/tokens';
import { Log } from '../config/log';
import { Database } from '../database/database';
import { refusalFor } from '../errors/refusals';

const OPERATORS_ROOM = 'operators';

export const SOCKET_OPTIONS = {
  cors: { origin: '*' },
  serveClient: false,
  maxHttpBufferSize: MAX_BODY_KILOBYTES * 1024,
};

/**
 * The server picks who gets each event, so clients join nothing. Events leave only after the
 * current transaction commits.
 */
@WebSocketGateway(SOCKET_OPTIONS)
export class Realtime implements OnGatewayInit, OnGatewayConnection {
  private server?: Server;

  constructor(
    private readonly db: Database,
    private readonly tokens: Tokens,
    private readonly log: Log,
  ) {}

  afterInit(server: Server): void {
    this.server = server;
    server.use((socket, next) => {
      const { auth, headers } = socket.handshake;
      this.tokens.callerOf(auth.token ?? bearerToken(headers.authorization)).then(
        (caller) => {
          socket.data = caller;
          next();
        },
        (error: unknown) => {
          const refusal = refusalFor(error, this.log);
          next(Object.assign(refusal, { data: refusal.toJSON() }));
        },
      );
    });
  }

  handleConnection(socket: Socket): void {
    const { role, id, sessionId } = socket.data as Caller;
    void socket.join([role === 'user' ? id : OPERATORS_ROOM, sessionId]);
  }

  toUsers(userIds: readonly string[], event: string, payload: object): void {
    // Socket.IO would take an empty list to mean everyone.
    if (userIds.length === 0) return;
    this.db.afterCommit(() => this.server?.to([...userIds]).emit(event, payload));
  }

  /** Has these people's apps reload what is on screen. A notification does that too. */
  refresh(userIds: readonly string[]): void {
    this.toUsers(userIds, 'refresh', {});
  }

  refreshOperators(): void {
    this.refresh([OPERATORS_ROOM]);
  }

  disconnect(sessionIds: string[]): void {
    if (sessionIds.length === 0) return;
    this.db.afterCommit(() => {
      // This server's own sockets go first, without waiting for Redis.
      this.server?.local.in(sessionIds).disconnectSockets();
      this.server?.in(sessionIds).disconnectSockets();
    });
  }
}
