import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';
import type { Socket } from 'socket.io';
import type { Caller, CallerRequest, Role } from './caller';

/** Who may call a route. Without it, only signed-in users may. */
export const OpenTo = Reflector.createDecorator<Role[] | 'everyone'>();

export const Public = (): ClassDecorator & MethodDecorator =>
  applyDecorators(OpenTo('everyone'), ApiSecurity({}));

export const OperatorsOnly = (): ClassDecorator & MethodDecorator => OpenTo(['operator']);

/** A suspended user can read everything of theirs, and change only what is marked with this. */
export const EvenIfSuspended = Reflector.createDecorator<void, true>({ transform: () => true });

/** The signed-in user, or the operator on an operator's route. Works on socket events too. */
export const Me = createParamDecorator((_: unknown, context: ExecutionContext) =>
  context.getType() === 'ws'
    ? (context.switchToWs().getClient<Socket>().data as Caller)
    : context.switchToHttp().getRequest<CallerRequest>().caller,
);
