import { applyDecorators, Post, UseInterceptors } from '@nestjs/common';
import { DailyLimitInterceptor } from '../rate-limits/daily-limit';
import { IdempotencyInterceptor } from './idempotency.interceptor';

/**
 * Every POST route. As global interceptors, these would slow each read too. The limit comes second,
 * so that a repeat with the same key is not counted again.
 */
export const Command = (path?: string): MethodDecorator =>
  applyDecorators(Post(path), UseInterceptors(IdempotencyInterceptor, DailyLimitInterceptor));
