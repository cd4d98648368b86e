import { DAY } from '@intercity/domain/durations';
import { MAX_COMMANDS_OF_A_KIND_PER_DAY } from '@intercity/domain/limits';
import { type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { CallerRequest } from '../access/caller';
import { Database } from '../database/database';
import { RateLimiter } from './rate-limiter';

export const WithoutDailyLimit = Reflector.createDecorator<void, true>({ transform: () => true });

/**
 * Bounds what one person can create, also by making and cancelling in a loop. Each POST route has
 * its own count, kept in the command's transaction, so that only what succeeds is counted.
 */
@Injectable()
export class DailyLimit {
  constructor(
    private readonly db: Database,
    private readonly limiter: RateLimiter,
    private readonly reflector: Reflector,
  ) {}

  count(context: ExecutionContext, command: () => Promise<unknown>): Promise<unknown> {
    const { caller } = context.switchToHttp().getRequest<CallerRequest>();
    const route = context.getHandler();
    if (caller?.role !== 'user' || this.reflector.get(WithoutDailyLimit, route)) return command();

    const limit = { name: route.name, max: MAX_COMMANDS_OF_A_KIND_PER_DAY, per: DAY };
    return this.db.transaction(async () => {
      await this.limiter.spend(limit, caller.id);
      return command();
    });
  }
}
