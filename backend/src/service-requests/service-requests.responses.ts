import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { CalendarDate } from '@intercity/domain/calendar';
import type { Piastres, Pounds } from '@intercity/domain/money';
import {
  OFFER_TRANSITIONS,
  type OfferStatus,
  SERVICE_TRANSITIONS,
  type ServiceStatus,
} from '@intercity/domain/service-jobs';
import { statusesOf } from '@intercity/domain/status';
import * as Out from '../http/response-fields';
import { PublicProfile } from '../users/public-profile';
import type { Offer } from './offer.entity';
import { isPartyTo, type ServiceRequest } from './service-request.entity';

const FOR_ITS_PARTIES = { nullable: true, description: 'For its two parties, once accepted.' };

export class ServiceRequestView {
  @Out.Id() id!: string;
  @Out.Id() requesterId!: string;
  @Out.Nested(PublicProfile) requester!: PublicProfile;
  @Out.Text() originPlaceId!: string;
  @Out.Text() destPlaceId!: string;
  @Out.CalendarDate() date!: CalendarDate;
  @Out.Text() description!: string;
  @Out.Pounds() budget!: Pounds;
  @Out.Pounds(FOR_ITS_PARTIES) agreedPrice!: Pounds | null;
  @Out.Choice(statusesOf(SERVICE_TRANSITIONS)) status!: ServiceStatus;
  @Out.WholeNumber({ description: 'Offers that wait for an answer.' }) offerCount!: number;
}

export class OfferView {
  @Out.Id() id!: string;
  @Out.Id() requestId!: string;
  @Out.Id() driverId!: string;
  @Out.Pounds() price!: Pounds;
  @Out.Text() message!: string;
  @Out.Choice(statusesOf(OFFER_TRANSITIONS)) status!: OfferStatus;
  @Out.Instant() createdAt!: Instant;
}

export class ReceivedOffer extends OfferView {
  @Out.Nested(PublicProfile) driver!: PublicProfile;
}

export class SentOffer extends OfferView {
  @Out.Nested(ServiceRequestView) request!: ServiceRequestView;
}

export class JobView {
  @Out.Nested(PublicProfile) driver!: PublicProfile;
  @Out.Pounds() price!: Pounds;
  @Out.Instant({ nullable: true }) deliveredAt!: Instant | null;
  @Out.Instant({ nullable: true, description: 'When it is paid if delivered, or else refunded.' })
  dueAt!: Instant | null;
  @Out.Piastres({ nullable: true }) refund!: Piastres | null;
}

export class ServiceRequestDetails extends ServiceRequestView {
  @Out.Nested(OfferView, { nullable: true, description: "The caller's latest offer." })
  myOffer!: OfferView | null;
  @Out.Nested(JobView, FOR_ITS_PARTIES) job!: JobView | null;
}

export type RequestRow = ServiceRequest & { requester: PublicProfile; offerCount: number };

export function toServiceRequestView(row: RequestRow, viewerId: string): ServiceRequestView {
  const { id, requesterId, requester, originPlaceId, destPlaceId, date } = row;
  const { description, budget, status, offerCount } = row;
  return {
    id,
    requesterId,
    requester,
    originPlaceId,
    destPlaceId,
    date,
    description,
    budget,
    agreedPrice: isPartyTo(row, viewerId) ? row.price : null,
    status,
    offerCount,
  };
}

export function toOfferView(offer: Offer): OfferView {
  const { id, requestId, driverId, price, message, status, createdAt } = offer;
  return { id, requestId, driverId, price, message, status, createdAt: toInstant(createdAt) };
}
