import { Refusal } from '@intercity/domain/refusal';
import type { ServiceStatus } from '@intercity/domain/service-jobs';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { type Deal, Deals } from '../deals/deals';
import { EventBus } from '../events/event-bus';
import { AccountDeleted, AccountDeletionAsked, AccountSuspended } from '../users/account.events';
import { Statement } from '../wallet/statement';
import { OpenRequests } from './open-requests';
import { IS_DUE, ServiceJobs } from './service-jobs';
import { isActiveJob, ServiceRequest } from './service-request.entity';

const STAGES: Record<ServiceStatus, Deal['stage']> = {
  open: 'unagreed',
  accepted: 'agreed',
  done: 'completed',
  cancelled: 'cancelled',
};

const UNFINISHED = `
  SELECT * FROM service_requests
  WHERE "requesterId" = $1 AND status IN ('open', 'accepted') OR "driverId" = $1 AND status = 'accepted'
  ORDER BY id FOR NO KEY UPDATE`;

/** What happens to requests when time passes or an account changes. */
@Injectable()
export class ServiceUpkeep implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly deadlines: Deadlines,
    private readonly deals: Deals,
    private readonly statement: Statement,
    private readonly events: EventBus,
    private readonly openRequests: OpenRequests,
    private readonly jobs: ServiceJobs,
  ) {}

  onModuleInit(): void {
    this.deals.register('service_request', (id) => this.dealOf(id));
    this.statement.describe(
      'service_request',
      'SELECT id, "originPlaceId" AS "fromPlaceId", "destPlaceId" AS "toPlaceId" FROM service_requests',
    );
    this.deadlines.register({
      name: 'service request',
      entity: ServiceRequest,
      due: IS_DUE,
      enforce: (request) => this.jobs.endBySilence(request),
    });
    this.events.on(AccountSuspended, ({ userId }) => this.withdrawEverything(userId));
    this.events.on(AccountDeletionAsked, async ({ userId }) => {
      const requests = await this.db.rows<ServiceRequest>(UNFINISHED, [userId]);
      if (requests.some(isActiveJob)) throw new Refusal('HAS_ACTIVE_JOB');
    });
    this.events.on(AccountDeleted, ({ userId }) => this.forget(userId));
  }

  private async dealOf(id: string): Promise<Deal> {
    const { requesterId, driverId, status, endedAt } = await this.db.get(ServiceRequest, id);
    return {
      kind: 'service_request',
      id,
      customerId: requesterId,
      providerId: driverId,
      stage: driverId ? STAGES[status] : 'unagreed',
      endedAt,
    };
  }

  private async withdrawEverything(userId: string): Promise<void> {
    await this.db.rows(
      `UPDATE offers SET status = 'rejected' WHERE "driverId" = $1 AND status = 'sent'`,
      [userId],
    );
    for (const request of await this.db.rows<ServiceRequest>(UNFINISHED, [userId])) {
      if (!isActiveJob(request)) await this.openRequests.close(request);
      else if (!request.deliveredAt) await this.jobs.refund(request);
    }
  }

  private async forget(userId: string): Promise<void> {
    await this.withdrawEverything(userId);
    await this.db.rows(`UPDATE offers SET message = '' WHERE "driverId" = $1`, [userId]);
    await this.db.rows(`UPDATE service_requests SET description = '' WHERE "requesterId" = $1`, [
      userId,
    ]);
  }
}
