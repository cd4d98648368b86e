import { MAX_BODY_KILOBYTES } from '@intercity/domain/limits';
import { Refusal } from '@intercity/domain/refusal';
import { HttpStatus } from '@nestjs/common';
import { EntityNotFoundError } from 'typeorm';
import type { Log } from '../config/log';
import { isOutage } from '../database/outages';

/** What to tell the caller about any error. An unexpected one is logged and its cause withheld. */
export function refusalFor(err: unknown, log: Log, context: object = {}): Refusal {
  if (err instanceof Refusal) return err;
  const { status = HttpStatus.INTERNAL_SERVER_ERROR } = err as { status?: number };
  if (err instanceof EntityNotFoundError || status === HttpStatus.NOT_FOUND) {
    return new Refusal('NOT_FOUND');
  }
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new Refusal('BODY_TOO_LARGE', { max: MAX_BODY_KILOBYTES });
  }
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) return new Refusal('MALFORMED_REQUEST');
  if (isOutage(err)) {
    log.warn({ err, ...context }, 'The database is out of reach');
    return new Refusal('TEMPORARILY_UNAVAILABLE');
  }
  log.error({ err, ...context }, 'Unexpected error');
  return new Refusal('INTERNAL_ERROR');
}
