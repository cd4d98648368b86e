import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { AccessGuard } from './access/access.guard';
import { Tokens } from './access/tokens';
import { Audit } from './audit/audit';
import { Clock } from './clock/clock';
import { Log } from './config/log';
import { Secret } from './config/secret';
import { Settings } from './config/settings';
import { Connection } from './database/connection';
import { Database } from './database/database';
import { Deadlines } from './deadlines/deadlines';
import { ErrorFilter } from './errors/error.filter';
import { EventBus } from './events/event-bus';
import { FileContents } from './files/file-contents';
import { DiskFileStore, FileStore } from './files/file-store';
import { FilesController } from './files/files.controller';
import { FilesService } from './files/files.service';
import { OpenUploads } from './files/open-uploads';
import { HealthController } from './health/health.controller';
import { History } from './history/history';
import { RequestPipe } from './http/validation';
import { IdempotencyKeys } from './idempotency/idempotency-keys';
import { DailyLimit } from './rate-limits/daily-limit';
import { RateLimiter } from './rate-limits/rate-limiter';

/** What exists before the application does. */
export interface Environment {
  settings: Settings;
  secret: Secret;
  connection: Connection;
  clock: Clock;
  log: Log;
}

/** The services that every feature stands on. */
@Module({})
export class PlatformModule {
  static in(environment: Partial<Environment>): DynamicModule {
    const shared = [
      { provide: Settings, useValue: environment.settings },
      { provide: Secret, useValue: environment.secret },
      { provide: Connection, useValue: environment.connection },
      { provide: Clock, useValue: environment.clock },
      { provide: Log, useValue: environment.log },
      { provide: FileStore, useClass: DiskFileStore },
      Database,
      EventBus,
      Deadlines,
      History,
      RateLimiter,
      DailyLimit,
      IdempotencyKeys,
      Tokens,
      Audit,
      FilesService,
      OpenUploads,
    ];
    return {
      module: PlatformModule,
      global: true,
      controllers: [HealthController, FilesController],
      providers: [
        ...shared,
        FileContents,
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_PIPE, useClass: RequestPipe },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: shared,
    };
  }
}
