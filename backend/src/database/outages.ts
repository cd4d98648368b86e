import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

// A broken connection, too many, a server that is stopping or starting, and two timeouts.
const POSTGRES_CODES = /^(0800\d|53300|57P0[123]|57014|25P03)$/;
const NETWORK_CODES = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;
// The driver gives these no code.
const DRIVER_MESSAGES =
  /^Connection terminated|^Query read timeout|is not queryable$|when trying to connect$/;

/** Whether the database was out of reach or too busy, so that the same call may work shortly. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = error as Partial<NodeJS.ErrnoException>;
  return (
    POSTGRES_CODES.test(code) ||
    NETWORK_CODES.test(code) ||
    DRIVER_MESSAGES.test(message) ||
    // TypeORM gives up a transaction's connection as soon as it breaks.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}
