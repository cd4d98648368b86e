import { toInstant } from '@intercity/domain/cairo-time';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../access/caller';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { newestFirst, type Page, pageOf, type PageQuery, soonestFirst } from '../paging/paging';
import { profileSql, type PublicProfile } from '../users/public-profile';
import { UsersService } from '../users/users.service';
import type { Offer } from './offer.entity';
import { isPartyTo, type Job } from './service-request.entity';
import {
  type JobView,
  type ReceivedOffer,
  type RequestRow,
  type SentOffer,
  type ServiceRequestDetails,
  type ServiceRequestView,
  toOfferView,
  toServiceRequestView,
} from './service-requests.responses';

const REQUESTS = `
  SELECT request.*, ${profileSql('"requesterId"')} AS requester,
    (SELECT count(*) FROM offers WHERE "requestId" = request.id AND status = 'sent') AS "offerCount"
  FROM service_requests request`;

@Injectable()
export class ServiceQueries {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  /** Any verified driver sees an open request; afterwards, only those who took part. */
  async details(viewer: SignedInUser, id: string): Promise<ServiceRequestDetails> {
    const request = await this.db.one<RequestRow>(`${REQUESTS} WHERE request.id = $1`, [id]);
    const offer = await this.db.row<Offer>(
      'SELECT * FROM offers WHERE "requestId" = $1 AND "driverId" = $2 ORDER BY id DESC LIMIT 1',
      [id, viewer.id],
    );
    const isParty = isPartyTo(request, viewer.id);
    const mayOffer = request.status === 'open' && viewer.driverVerified;
    if (!isParty && !mayOffer && !offer) throw new Refusal('NOT_FOUND');
    return {
      ...toServiceRequestView(request, viewer.id),
      myOffer: offer ? toOfferView(offer) : null,
      job: isParty && request.driverId ? await this.jobView(request as Job) : null,
    };
  }

  async madeBy(requesterId: string, query: PageQuery): Promise<Page<ServiceRequestView>> {
    const rows = await this.db.rows<RequestRow>(
      `${REQUESTS} WHERE "requesterId" = $1 AND request.id < $2 ORDER BY request.id DESC LIMIT $3`,
      [requesterId, ...newestFirst(query)],
    );
    return pageOf(rows, query, (row) => toServiceRequestView(row, requesterId));
  }

  /** Soonest first. */
  async openTo(driverId: string, query: PageQuery): Promise<Page<ServiceRequestView>> {
    const rows = await this.db.rows<RequestRow>(
      `${REQUESTS} WHERE status = 'open' AND "dueAt" > $1 AND "requesterId" <> $2
         AND (date, request.id) > (($3::timestamptz AT TIME ZONE 'UTC')::date, $4)
       ORDER BY date, request.id LIMIT $5`,
      [this.clock.now(), driverId, ...soonestFirst(query)],
    );
    return pageOf(
      rows,
      query,
      (row) => toServiceRequestView(row, driverId),
      ({ date }) => Date.parse(date),
    );
  }

  async offersReceived(
    requesterId: string,
    requestId: string,
    query: PageQuery,
  ): Promise<Page<ReceivedOffer>> {
    await this.db.one('SELECT FROM service_requests WHERE id = $1 AND "requesterId" = $2', [
      requestId,
      requesterId,
    ]);
    const rows = await this.db.rows<Offer & { driver: PublicProfile }>(
      `SELECT offer.*, ${profileSql('"driverId"')} AS driver FROM offers offer
       WHERE "requestId" = $1 AND status <> 'rejected' AND offer.id < $2
       ORDER BY offer.id DESC LIMIT $3`,
      [requestId, ...newestFirst(query)],
    );
    return pageOf(rows, query, (row) => ({ ...toOfferView(row), driver: row.driver }));
  }

  async offersSent(driverId: string, query: PageQuery): Promise<Page<SentOffer>> {
    const rows = await this.db.rows<Offer & { request: RequestRow }>(
      `SELECT offer.*, to_json(asked) AS request
       FROM offers offer, LATERAL (${REQUESTS} WHERE request.id = offer."requestId") asked
       WHERE offer."driverId" = $1 AND offer.id < $2 ORDER BY offer.id DESC LIMIT $3`,
      [driverId, ...newestFirst(query)],
    );
    return pageOf(rows, query, (row) => ({
      ...toOfferView(row),
      request: toServiceRequestView(row.request, driverId),
    }));
  }

  private async jobView({ driverId, price, deliveredAt, dueAt, refund }: Job): Promise<JobView> {
    return {
      driver: await this.users.publicProfileOf(driverId),
      price,
      deliveredAt: toInstant(deliveredAt),
      dueAt: toInstant(dueAt),
      refund,
    };
  }
}
