import 'reflect-metadata';
import { MAX_BODY_KILOBYTES } from '@intercity/domain/limits';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module';
import { Clock } from './clock/clock';
import { createLog } from './config/log';
import { loadSecret } from './config/secret';
import type { Settings } from './config/settings';
import { connect } from './database/connection';
import { migrate } from './database/migrate';
import { ExpressServer } from './http/express-server';
import { describeApi } from './http/openapi';
import { requestLog } from './http/request-log';
import { securityHeaders } from './http/security-headers';
import { webBuilds } from './http/web-builds';
import { RedisIoAdapter } from './realtime/redis-io-adapter';

/** The whole product, migrated and ready to listen. Closing it closes the database too. */
export async function createApplication(
  settings: Settings,
  clock = new Clock(),
): Promise<NestExpressApplication> {
  const log = createLog(settings);
  const connection = await connect(settings);
  const secret = await loadSecret(settings);
  await migrate(connection.dataSource);

  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.in({ settings, secret, connection, clock, log }),
    new ExpressServer(),
    { logger: ['error', 'warn'], bodyParser: false, abortOnError: false },
  );
  app.set('etag', false);
  app.set('trust proxy', settings.trustedProxies);
  if (settings.redisUrl) app.useWebSocketAdapter(new RedisIoAdapter(app, settings.redisUrl, log));
  app.use(requestLog(log), securityHeaders());
  // Sign-in is a bearer token, never a cookie, so another origin gains nothing by calling.
  app.enableCors({ maxAge: 86_400 });
  app.useBodyParser('json', { limit: `${MAX_BODY_KILOBYTES}kb` });
  app.use(webBuilds());
  SwaggerModule.setup('docs', app, () => describeApi(app));
  return app.init();
}
