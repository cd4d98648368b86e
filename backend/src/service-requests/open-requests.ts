import { toPiastres } from '@intercity/domain/money';
import { Refusal } from '@intercity/domain/refusal';
import {
  assertServiceDate,
  MAX_OPEN_SERVICE_REQUESTS,
  offersCloseAt,
  unmarkedJobEndsAt,
} from '@intercity/domain/service-jobs';
import { assertDifferentCities } from '@intercity/domain/trip-route';
import { Injectable } from '@nestjs/common';
import { assertDriverVerified } from '../access/caller';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { History } from '../history/history';
import { PushSender } from '../notifications/push-sender';
import { Realtime } from '../realtime/realtime';
import { UsersService } from '../users/users.service';
import { Holds } from '../wallet/holds';
import { Offer } from './offer.entity';
import { serviceNotice } from './service-notices';
import { ServiceRequest } from './service-request.entity';
import type { NewOffer, NewServiceRequest } from './service-requests.requests';

/** A request from its making until an offer is accepted. */
@Injectable()
export class OpenRequests {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly history: History,
    private readonly holds: Holds,
    private readonly push: PushSender,
    private readonly realtime: Realtime,
  ) {}

  create(requesterId: string, asked: NewServiceRequest): Promise<ServiceRequest> {
    return this.db.transaction(async () => {
      await this.users.lockActive(requesterId);
      const createdAt = this.clock.now();
      assertDifferentCities(asked);
      assertServiceDate(asked.date, createdAt);
      const { count } = await this.db.one<{ count: number }>(
        `SELECT count(*) FROM service_requests WHERE "requesterId" = $1 AND status = 'open'`,
        [requesterId],
      );
      if (count >= MAX_OPEN_SERVICE_REQUESTS) {
        throw new Refusal('TOO_MANY_SERVICE_REQUESTS', { max: MAX_OPEN_SERVICE_REQUESTS });
      }
      return this.db.insert(ServiceRequest, {
        ...asked,
        id: newId(),
        createdAt,
        requesterId,
        status: 'open',
        dueAt: offersCloseAt(asked.date),
        driverId: null,
        price: null,
        holdId: null,
        deliveredAt: null,
        endedAt: null,
        refund: null,
      });
    });
  }

  offer(driverId: string, requestId: string, terms: NewOffer): Promise<Offer> {
    return this.db.transaction(async () => {
      assertDriverVerified(await this.users.lockActive(driverId));
      const request = await this.db.lock(ServiceRequest, requestId);
      if (request.requesterId === driverId) throw new Refusal('OWN_SERVICE_REQUEST');
      this.assertOpen(request);
      const offer = await this.db.insert(Offer, {
        ...terms,
        id: newId(),
        createdAt: this.clock.now(),
        requestId,
        driverId,
        status: 'sent',
      });
      await this.push.deliver(
        request.requesterId,
        serviceNotice('offer_received', request, toPiastres(offer.price)),
      );
      return offer;
    });
  }

  withdrawOffer(driverId: string, offerId: string): Promise<Offer> {
    return this.db.transaction(async () => {
      const { request, offer } = await this.lockOffer(offerId);
      if (offer.driverId !== driverId) throw new Refusal('NOT_FOUND');
      await this.history.move(Offer, offer, 'rejected');
      this.realtime.refresh([request.requesterId]);
      return offer;
    });
  }

  acceptOffer(requesterId: string, offerId: string): Promise<Offer> {
    return this.db.transaction(async () => {
      const { request, offer } = await this.lockOffer(offerId);
      if (request.requesterId !== requesterId) throw new Refusal('NOT_FOUND');
      this.assertOpen(request);
      await this.history.move(Offer, offer, 'accepted');

      const { driverId, price } = offer;
      const holdId = await this.holds.place(requesterId, toPiastres(price), {
        purpose: 'service',
        refKind: 'service_request',
        refId: request.id,
      });
      const job = { driverId, price, holdId, dueAt: unmarkedJobEndsAt(request.date) };
      await this.history.move(ServiceRequest, request, 'accepted', job);
      await this.push.deliver(driverId, serviceNotice('offer_accepted', request));
      await this.rejectWaitingOffers(request);
      return offer;
    });
  }

  /** Takes a locked request. */
  async close(request: ServiceRequest): Promise<void> {
    const ending = { dueAt: null, endedAt: this.clock.now() };
    await this.history.move(ServiceRequest, request, 'cancelled', ending);
    await this.rejectWaitingOffers(request);
  }

  private async lockOffer(offerId: string): Promise<{ request: ServiceRequest; offer: Offer }> {
    const { requestId } = await this.db.get(Offer, offerId);
    const request = await this.db.lock(ServiceRequest, requestId);
    return { request, offer: await this.db.lock(Offer, offerId) };
  }

  private assertOpen({ status, date }: ServiceRequest): void {
    if (status !== 'open' || offersCloseAt(date) <= this.clock.now()) {
      throw new Refusal('SERVICE_REQUEST_CLOSED');
    }
  }

  private async rejectWaitingOffers(request: ServiceRequest): Promise<void> {
    const offers = await this.db.rows<Offer>(
      `UPDATE offers SET status = 'rejected' WHERE "requestId" = $1 AND status = 'sent' RETURNING *`,
      [request.id],
    );
    for (const { driverId } of offers) {
      await this.push.deliver(driverId, serviceNotice('offer_rejected', request));
    }
  }
}
