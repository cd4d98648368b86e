import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { AccountDeleted, AccountDeletionAsked, AccountSuspended } from '../users/account.events';
import { StandingLowered } from '../verification/verification.events';
import { OpenRequests } from './open-requests';
import { ServiceJobs } from './service-jobs';
import { isActiveJob, ServiceRequest } from './service-request.entity';

const UNFINISHED = `
  SELECT * FROM service_requests
  WHERE "requesterId" = $1 AND status IN ('open', 'accepted') OR "driverId" = $1 AND status = 'accepted'
  ORDER BY id FOR NO KEY UPDATE`;

/** What a suspension, a revoked document or a deletion does to requests, offers and jobs. */
@Injectable()
export class ServiceAccounts {
  constructor(
    private readonly db: Database,
    private readonly openRequests: OpenRequests,
    private readonly jobs: ServiceJobs,
    events: EventBus,
  ) {
    events.on(AccountSuspended, ({ userId }) => this.withdraw(userId));
    events.on(StandingLowered, async ({ user }) => {
      if (!user.driverVerified)
        await this.withdraw(user.id, ({ requesterId }) => requesterId === user.id);
    });
    events.on(AccountDeletionAsked, async ({ userId }) => {
      const requests = await db.rows<ServiceRequest>(UNFINISHED, [userId]);
      if (requests.some(isActiveJob)) throw new Refusal('HAS_ACTIVE_JOB');
    });
    events.on(AccountDeleted, ({ userId }) => this.forget(userId));
  }

  private async withdraw(
    userId: string,
    mayStay?: (request: ServiceRequest) => boolean,
  ): Promise<void> {
    await this.db.write(
      `UPDATE offers SET status = 'rejected' WHERE "driverId" = $1 AND status = 'sent'`,
      [userId],
    );
    for (const request of await this.db.rows<ServiceRequest>(UNFINISHED, [userId])) {
      if (mayStay?.(request)) continue;
      if (!isActiveJob(request)) await this.openRequests.close(request);
      else if (!request.deliveredAt) await this.jobs.refund(request);
    }
  }

  private async forget(userId: string): Promise<void> {
    await this.withdraw(userId);
    await this.db.write(`UPDATE offers SET message = '' WHERE "driverId" = $1`, [userId]);
    await this.db.write(`UPDATE service_requests SET description = '' WHERE "requesterId" = $1`, [
      userId,
    ]);
  }
}
