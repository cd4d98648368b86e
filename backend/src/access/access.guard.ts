import { Refusal } from '@intercity/domain/refusal';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { EvenIfSuspended, OpenTo } from './access.decorators';
import type { CallerRequest } from './caller';
import { bearerToken, Tokens } from './tokens';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: Tokens,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = [context.getHandler(), context.getClass()];
    const roles = this.reflector.getAllAndOverride(OpenTo, route) ?? ['user'];
    if (roles === 'everyone') return true;

    const request = context.switchToHttp().getRequest<CallerRequest>();
    const caller = await this.tokens.callerOf(bearerToken(request.headers.authorization));
    if (!roles.includes(caller.role)) throw new Refusal('FORBIDDEN');
    const isBarred = caller.role === 'user' && caller.isSuspended && request.method !== 'GET';
    if (isBarred && !this.reflector.getAllAndOverride(EvenIfSuspended, route)) {
      throw new Refusal('ACCOUNT_SUSPENDED');
    }
    request.caller = caller;
    return true;
  }
}
