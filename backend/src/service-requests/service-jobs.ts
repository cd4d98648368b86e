import { cairoDate } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { REPORT_WINDOW } from '@intercity/domain/limits';
import { afterFee, type Piastres, piastres, toPiastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import { jobCancellation } from '@intercity/domain/service-jobs';
import { assertRefundShown } from '@intercity/domain/shown-amount';
import { Injectable } from '@nestjs/common';
import { hasOpenCaseSql } from '../cases/cases.sql';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { History } from '../history/history';
import { PushSender } from '../notifications/push-sender';
import { Holds, type Payee, payeeFor } from '../wallet/holds';
import { OpenRequests } from './open-requests';
import { serviceNotice } from './service-notices';
import { isActiveJob, isPartyTo, type Job, ServiceRequest } from './service-request.entity';

/** SQL for a request that silence has ended. An open report keeps a job's money held. */
const IS_DUE = `"dueAt" <= $1 AND NOT ${hasOpenCaseSql('subjectId', 'service_requests.id')}`;

/** A request from its accepted offer until it is paid or refunded. */
@Injectable()
export class ServiceJobs {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: History,
    private readonly holds: Holds,
    private readonly push: PushSender,
    private readonly openRequests: OpenRequests,
    deadlines: Deadlines,
  ) {
    deadlines.register({
      name: 'service requests',
      entity: ServiceRequest,
      due: IS_DUE,
      enforce: (request) => this.endBySilence(request),
    });
  }

  markDelivered(driverId: string, id: string): Promise<void> {
    return this.db.transaction(async () => {
      const request = await this.db.lock(ServiceRequest, id);
      if (request.driverId !== driverId) throw new Refusal('NOT_FOUND');
      const job = await this.stillActive(request);
      if (job.deliveredAt) throw new Refusal('JOB_ALREADY_DELIVERED');
      const deliveredAt = this.clock.now();
      // Marking it early would close cancellation, and pay before the job could be reported.
      if (cairoDate(deliveredAt) < job.date) {
        throw new Refusal('JOB_NOT_DUE_YET', { date: job.date });
      }
      const dueAt = later(deliveredAt, REPORT_WINDOW);
      await this.db.update(ServiceRequest, job, { deliveredAt, dueAt });
      await this.push.deliver(job.requesterId, serviceNotice('job_delivered', job));
    });
  }

  complete(requesterId: string, id: string): Promise<void> {
    return this.db.transaction(async () => {
      const request = await this.db.lock(ServiceRequest, id);
      if (request.requesterId !== requesterId) throw new Refusal('NOT_FOUND');
      await this.pay(await this.stillActive(request));
    });
  }

  cancel(userId: string, id: string, expectedRefund?: Piastres): Promise<void> {
    return this.db.transaction(async () => {
      const request = await this.db.lock(ServiceRequest, id);
      if (!isPartyTo(request, userId)) throw new Refusal('NOT_FOUND');
      if (request.status === 'open') return this.openRequests.close(request);

      const job = await this.stillActive(request);
      if (job.deliveredAt) throw new Refusal('JOB_ALREADY_DELIVERED');
      const by = userId === job.requesterId ? 'requester' : 'driver';
      const { isLate, refund } = jobCancellation(job, by, this.clock.now());
      assertRefundShown(expectedRefund, refund);
      await this.refund(job, isLate);
    });
  }

  /** An operator's refund of money that is still held, which ends the job. */
  async refundFromHold(id: string, refund: Piastres): Promise<void> {
    const job = await this.stillActive(await this.db.lock(ServiceRequest, id));
    await (refund < toPiastres(job.price) ? this.pay(job, refund) : this.refund(job));
  }

  /** Locks a request, and ends it if it is due, so that a late sweep gives nobody more time. */
  async lockUpToDate(id: string): Promise<void> {
    const request = await this.db.lock(ServiceRequest, id);
    if (await this.isDue(request)) await this.endBySilence(request);
  }

  /** Takes a locked request that is due. */
  private async endBySilence(request: ServiceRequest): Promise<void> {
    if (isActiveJob(request)) return request.deliveredAt ? this.pay(request) : this.refund(request);
    await this.openRequests.close(request);
    await this.push.deliver(request.requesterId, serviceNotice('service_request_expired', request));
  }

  /** Takes a locked job. */
  private async pay(job: Job, refund = piastres(0)): Promise<void> {
    const amount = piastres(toPiastres(job.price) - refund);
    await this.holds.settle(job.holdId, { ...this.payeeOf(job), amount });
    await this.end(job, 'done', refund);
    await this.push.deliver(job.driverId, serviceNotice('job_paid', job, afterFee(amount)));
    await this.push.deliver(job.requesterId, serviceNotice('job_completed', job, amount));
  }

  /** Takes a locked job. */
  async refund(job: Job, isLate = false): Promise<void> {
    const refund = await this.holds.cancel(job.holdId, isLate ? this.payeeOf(job) : undefined);
    await this.end(job, 'cancelled', refund);
    await this.push.deliver(job.driverId, serviceNotice('job_cancelled', job));
    await this.push.deliver(job.requesterId, serviceNotice('job_refunded', job, refund));
  }

  private async stillActive(request: ServiceRequest): Promise<Job> {
    if (!isActiveJob(request) || (await this.isDue(request))) throw new Refusal('WRONG_STATUS');
    return request;
  }

  private isDue({ id }: ServiceRequest): Promise<boolean> {
    const due = `SELECT FROM service_requests WHERE ${IS_DUE} AND id = $2`;
    return this.db.exists(due, [this.clock.now(), id]);
  }

  private end(job: ServiceRequest, status: 'done' | 'cancelled', refund: Piastres): Promise<void> {
    const ending = { refund, dueAt: null, endedAt: this.clock.now() };
    return this.history.move(ServiceRequest, job, status, ending);
  }

  private payeeOf({ driverId }: Job): Payee {
    return payeeFor(driverId, this.clock.now());
  }
}
