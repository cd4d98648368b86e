import { type LogFn, pino } from 'pino';
import type { Settings } from './settings';

/** One JSON line for each event. Never give it a token or personal data. */
export abstract class Log {
  abstract readonly info: LogFn;
  abstract readonly warn: LogFn;
  abstract readonly error: LogFn;
}

export function createLog({ logLevel }: Settings): Log {
  // A database error carries the query's values, so only its stack and code are kept.
  const err = (error: Error & { code?: string }): object => ({
    code: error.code,
    stack: error.stack,
  });
  return pino({ level: logLevel, base: null, serializers: { err } });
}
