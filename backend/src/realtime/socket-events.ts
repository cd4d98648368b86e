import {
  applyDecorators,
  type CallHandler,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
  type Type,
  UseInterceptors,
} from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { catchError, type Observable, of } from 'rxjs';
import { Log } from '../config/log';
import { refusalFor } from '../errors/refusals';
import { readRequest } from '../http/validation';
import { SOCKET_OPTIONS } from './realtime';

@Injectable()
class AcknowledgeRefusals implements NestInterceptor {
  constructor(private readonly log: Log) {}

  intercept(_context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    return next
      .handle()
      .pipe(catchError((error) => of({ error: refusalFor(error, this.log).toJSON() })));
  }
}

/** Marks a class of `@SubscribeMessage` handlers. A refusal is acknowledged as `{ error }`. */
export const SocketEvents = (): ClassDecorator =>
  applyDecorators(WebSocketGateway(SOCKET_OPTIONS), UseInterceptors(AcknowledgeRefusals));

/** An event's payload, validated as a request body is. */
export const Payload = createParamDecorator((type: Type<object>, context: ExecutionContext) =>
  readRequest(type, context.switchToWs().getData<unknown>()),
);
