import type { Server } from 'node:http';
import { SECOND } from '@intercity/domain/durations';
import type { INestApplication } from '@nestjs/common';
import { Log } from '../config/log';

const SIGNALS = ['SIGTERM', 'SIGINT', 'SIGHUP'];
const GRACE_PERIOD = 20 * SECOND;
const IDLE_CHECK_INTERVAL = SECOND / 10;

/** Node closes only the connections that are idle at first, and a proxy keeps using the rest. */
function endKeepAlive(server: Server): void {
  server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL);
}

async function shutDown(app: INestApplication<Server>): Promise<void> {
  setTimeout(() => {
    app.get(Log).warn('Stopped with requests unfinished');
    process.exit(1);
  }, GRACE_PERIOD);
  endKeepAlive(app.getHttpServer());
  await app.close();
  process.exit(0);
}

/** On the first signal: takes no new connection, lets requests in flight finish, and exits. */
export function shutDownOnSignal(app: INestApplication<Server>): void {
  const signalled = new Promise((resolve) => SIGNALS.forEach((name) => process.on(name, resolve)));
  void signalled.then(() => shutDown(app));
}
