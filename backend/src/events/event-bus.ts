import { Refusal } from '@intercity/domain/refusal';
import { Injectable, type Type } from '@nestjs/common';

type Handler<Event> = (event: Event) => unknown;

/**
 * How a feature tells those above it that something happened. Handlers run in the publisher's
 * transaction, so their rows commit with it, and a refusal from one undoes it.
 */
@Injectable()
export class EventBus {
  private readonly handlers = new Map<unknown, Handler<never>[]>();

  on<Event extends object>(type: Type<Event>, handler: Handler<Event>): void {
    this.handlers.set(type, [...(this.handlers.get(type) ?? []), handler]);
  }

  async publish(event: object): Promise<void> {
    for (const handler of this.handlers.get(event.constructor) ?? []) await handler(event as never);
  }

  /** Asks every handler, where `publish` would stop at the first refusal. */
  async objectionsTo(event: object): Promise<Refusal[]> {
    const objections: Refusal[] = [];
    for (const handler of this.handlers.get(event.constructor) ?? []) {
      try {
        await handler(event as never);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        objections.push(error);
      }
    }
    return objections;
  }
}
