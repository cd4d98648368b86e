import type { ServiceStatus } from '@intercity/domain/service-jobs';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { type Deal, Deals } from '../deals/deals';
import { Statement } from '../wallet/statement';
import { ServiceRequest } from './service-request.entity';

const STAGES: Record<ServiceStatus, Deal['stage']> = {
  open: 'unagreed',
  accepted: 'agreed',
  done: 'completed',
  cancelled: 'cancelled',
};

/** Lets chat and reports find the two sides of a job. */
@Injectable()
export class ServiceDeals {
  constructor(db: Database, deals: Deals, statement: Statement) {
    statement.describe(
      'service_request',
      'SELECT id, "originPlaceId" AS "fromPlaceId", "destPlaceId" AS "toPlaceId" FROM service_requests',
    );
    deals.register('service_request', async (id) => {
      const request = await db.get(ServiceRequest, id);
      const { requesterId: customerId, driverId: providerId, endedAt } = request;
      const stage = providerId ? STAGES[request.status] : 'unagreed';
      return { kind: 'service_request', id, customerId, providerId, stage, endedAt };
    });
  }
}
