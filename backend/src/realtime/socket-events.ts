import {
  applyDecorators,
  type ArgumentsHost,
  Catch,
  createParamDecorator,
  type ExceptionFilter,
  type ExecutionContext,
  type Type,
  UseFilters,
} from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { Log } from '../config/log';
import { refusalFor } from '../errors/refusals';
import { readRequest } from '../http/validation';
import { SOCKET_OPTIONS } from './realtime';

type EventArguments = [socket: unknown, payload: unknown, acknowledge?: (answer: object) => void];

@Catch()
class AcknowledgeRefusals implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const [, , acknowledge] = host.getArgs<EventArguments>();
    const refusal = refusalFor(error, this.log);
    acknowledge?.({ error: refusal.toJSON() });
  }
}

/** Marks a class of `@SubscribeMessage` handlers. A refusal is acknowledged as `{ error }`. */
export const SocketEvents = (): ClassDecorator =>
  applyDecorators(WebSocketGateway(SOCKET_OPTIONS), UseFilters(AcknowledgeRefusals));

/** An event's payload, validated as a request body is. */
export const Payload = createParamDecorator((type: Type<object>, context: ExecutionContext) =>
  readRequest(type, context.switchToWs().getData<unknown>()),
);
