import { MOST_WAITING_COUNTED } from '@intercity/domain/operators';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { QueueSizes } from './overview.responses';

// Counting in the order of the queue's own index lets the count stop early.
const sizeOf = (queue: string, order = 'id'): string =>
  `(SELECT count(*) FROM (SELECT FROM ${queue} ORDER BY ${order} LIMIT ${MOST_WAITING_COUNTED}) waiting)`;

const QUEUE_SIZES = `
  SELECT
    ${sizeOf(`cases WHERE status = 'open'`, 'kind, id')} AS cases,
    ${sizeOf(`documents WHERE status = 'pending'`)} AS documents,
    ${sizeOf(`withdrawals WHERE status = 'requested'`)} AS withdrawals,
    ${sizeOf(`top_ups WHERE gateway = 'transfer' AND status = 'pending'`)} AS transfers,
    ARRAY(SELECT id FROM cases WHERE status = 'open' AND kind = 'sos' ORDER BY id DESC) AS "sosIds"`;

@Injectable()
export class OverviewService {
  constructor(private readonly db: Database) {}

  queueSizes(): Promise<QueueSizes> {
    return this.db.one<QueueSizes>(QUEUE_SIZES);
  }
}
