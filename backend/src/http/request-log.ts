import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Log } from '../config/log';

export const REQUEST_ID_HEADER = 'x-request-id';

export function requestLog(log: Log): RequestHandler {
  return (request, response, next) => {
    const given = request.get(REQUEST_ID_HEADER) ?? '';
    const requestId = /^[\w-]{1,64}$/.test(given) ? given : randomUUID();
    const startedAt = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('finish', () => {
      // The route's pattern, since an address can hold a share token or a searched name.
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - startedAt);
      log.info({ requestId, method: request.method, route, status: response.statusCode, ms });
    });
    next();
  };
}
