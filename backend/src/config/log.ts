import { type LogFn, pino } from 'pino';
import type { Settings } from './settings';

/** One JSON line for each event. Never give it a token or personal data. */
export abstract class Log {
  abstract readonly info: LogFn;
  abstract readonly warn: LogFn;
  abstract readonly error: LogFn;
}

type CodedError = Error & { code?: string };

/** PostgreSQL's message about a value that it cannot take (class 22) quotes the value. */
function stackOf({ code, message, stack }: CodedError): string | undefined {
  return String(code).startsWith('22') ? stack?.replace(message, 'Data exception') : stack;
}

export function createLog({ logLevel }: Settings): Log {
  // A database error carries the query's values, so only its stack and code are kept.
  const err = (error: CodedError): object => ({ code: error.code, stack: stackOf(error) });
  return pino({ level: logLevel, base: null, serializers: { err } });
}
