import {
  applyDecorators,
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  Post,
  UseInterceptors,
} from '@nestjs/common';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { DailyLimit } from '../rate-limits/daily-limit';
import { IdempotencyKeys } from './idempotency-keys';

@Injectable()
class CommandInterceptor implements NestInterceptor {
  constructor(
    private readonly keys: IdempotencyKeys,
    private readonly dailyLimit: DailyLimit,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    return from(
      this.keys.once(context.switchToHttp().getRequest(), () =>
        this.dailyLimit.count(context, () => lastValueFrom(next.handle())),
      ),
    );
  }
}

/** Every POST route. A global interceptor would slow each read too. */
export const Command = (path?: string): MethodDecorator =>
  applyDecorators(Post(path), UseInterceptors(CommandInterceptor));
