import type { Point } from '@intercity/domain/distance';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { CasesService } from '../cases/cases.service';
import { toTripView } from '../trips/trips.responses';
import { UsersService } from '../users/users.service';
import { Positions } from './positions';
import { ShareLinks } from './share-links';
import type { LiveTrip } from './tracking.responses';
import { Travellers } from './travellers';

@Injectable()
export class TrackingService {
  constructor(
    private readonly travellers: Travellers,
    private readonly positions: Positions,
    private readonly shareLinks: ShareLinks,
    private readonly users: UsersService,
    private readonly cases: CasesService,
  ) {}

  async liveTrip(userId: string, tripId: string, address: string): Promise<LiveTrip> {
    const { trip, fromIndex, toIndex } = await this.travellers.getAboard(userId, tripId);
    const [driver, position, shareLink] = await Promise.all([
      this.users.publicProfileOf(trip.driverId),
      this.positions.latest(trip),
      this.shareLinks.current(userId, trip, address),
    ]);
    const view = toTripView(trip, driver, { withPlate: true });
    return { trip: view, fromIndex, toIndex, position, shareLink };
  }

  /**
   * Taken whatever has happened to the trip or the booking: an alert can wait long for a signal,
   * and a driver can end a trip with someone still in the car.
   */
  async raiseSos(reporterId: string, tripId: string, position?: Point): Promise<void> {
    if (!(await this.travellers.find(reporterId, tripId))) throw new Refusal('NOT_FOUND');
    const subject = { kind: 'trip', id: tripId } as const;
    await this.cases.open({ reason: 'emergency', subject, reporterId, position });
  }
}
