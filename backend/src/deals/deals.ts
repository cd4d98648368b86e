import type { DealKind, DealProgress } from '@intercity/domain/deals';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';

/** What a booking, a rental and a service job have in common. */
export interface Deal extends DealProgress {
  kind: DealKind;
  id: string;
  /** The passenger, renter or requester. */
  customerId: string;
  /** The driver or owner. Null for a service request with no accepted offer. */
  providerId: string | null;
  tripId?: string;
  carId?: string;
}

type DealLookup = (id: string) => Promise<Deal>;

@Injectable()
export class Deals {
  private readonly lookups = {} as Record<DealKind, DealLookup>;

  /** The lookup refuses with NOT_FOUND when there is no such record. */
  register(kind: DealKind, lookup: DealLookup): void {
    this.lookups[kind] = lookup;
  }

  get(kind: DealKind, id: string): Promise<Deal> {
    return this.lookups[kind](id);
  }

  /** To anyone but its two parties, a deal does not exist. */
  async getFor(userId: string, kind: DealKind, id: string): Promise<Deal & { otherId: string }> {
    const deal = await this.get(kind, id);
    const { customerId, providerId } = deal;
    if (!providerId || ![customerId, providerId].includes(userId)) throw new Refusal('NOT_FOUND');
    return { ...deal, otherId: userId === customerId ? providerId : customerId };
  }
}
