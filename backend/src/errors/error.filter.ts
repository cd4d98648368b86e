import { type ArgumentsHost, Catch, type ExceptionFilter, HttpStatus } from '@nestjs/common';
import type { Response } from 'express';
import { Log } from '../config/log';
import { REQUEST_ID_HEADER } from '../http/request-log';
import { refusalFor } from './refusals';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const refusal = refusalFor(error, this.log, { requestId: response.get(REQUEST_ID_HEADER) });
    if (response.headersSent) return void response.destroy();
    if (refusal.status === HttpStatus.TOO_MANY_REQUESTS) {
      response.set('Retry-After', String(Number(refusal.details?.minutes ?? 1) * 60));
    }
    if (refusal.code === 'TEMPORARILY_UNAVAILABLE') response.set('Retry-After', '1');
    response.status(refusal.status).json(refusal);
  }
}
