import type { INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Server, ServerOptions } from 'socket.io';
import type { Log } from '../config/log';

/** Socket.IO's adapter awaits no command, so one that failed would end the process. */
class UnawaitedRedis extends Redis {
  override sendCommand(...given: Parameters<Redis['sendCommand']>): unknown {
    given[0].promise.catch(() => undefined);
    return super.sendCommand(...given);
  }
}

/** Carries socket events between servers. Redis stores nothing, so losing it loses no record. */
export class RedisIoAdapter extends IoAdapter {
  private readonly publisher: Redis;
  private readonly subscriber: Redis;

  constructor(app: INestApplication, redisUrl: string, log: Log) {
    super(app);
    this.publisher = new UnawaitedRedis(redisUrl);
    this.subscriber = new UnawaitedRedis(redisUrl, { maxRetriesPerRequest: null });
    for (const client of [this.publisher, this.subscriber]) {
      client.on('error', (err) => log.warn({ err }, 'Redis is out of reach'));
    }
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server = super.createIOServer(port, options) as Server;
    server.adapter(createAdapter(this.publisher, this.subscriber));
    // An app that reconnects reloads what it missed, and has its sign-in checked again.
    const reconnectApps = (): void => server.sockets.sockets.forEach(({ conn }) => conn.close());
    this.subscriber.once('close', () => this.subscriber.on('ready', reconnectApps));
    return server;
  }

  override async dispose(): Promise<void> {
    this.publisher.disconnect();
    this.subscriber.disconnect();
  }
}
