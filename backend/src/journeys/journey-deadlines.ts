import { toInstant } from '@intercity/domain/cairo-time';
import type { NoticeType } from '@intercity/domain/codes';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { PushSender } from '../notifications/push-sender';
import { Trip } from '../trips/trip.entity';
import { TripEndings } from './trip-endings';

@Injectable()
export class JourneyDeadlines {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly push: PushSender,
    private readonly endings: TripEndings,
    deadlines: Deadlines,
  ) {
    deadlines.register({
      name: 'unfinished trips',
      entity: Trip,
      due: '"endedAt" IS NULL AND "closesAt" <= $1',
      enforce: (trip) => this.close(trip),
    });
    deadlines.register({
      name: 'trip reminders',
      entity: Trip,
      due: '"remindAt" <= $1',
      enforce: (trip) => this.remind(trip),
    });
  }

  private async close(trip: Trip): Promise<void> {
    if (trip.status === 'started') {
      await this.tellDriver(trip, 'trip_auto_completed');
      await this.endings.complete(trip);
    } else {
      await this.tellDriver(trip, 'trip_abandoned');
      await this.endings.cancelWithStrike(trip);
    }
  }

  private async remind(trip: Trip): Promise<void> {
    await this.db.update(Trip, trip, { remindAt: null });
    // After downtime, the departure itself may have passed.
    if (this.clock.now() < trip.departAt) await this.tellDriver(trip, 'trip_reminder');
  }

  private tellDriver(trip: Trip, type: NoticeType): Promise<void> {
    return this.push.deliver(trip.driverId, {
      type,
      subject: { kind: 'trip', id: trip.id },
      details: {
        role: 'driver',
        fromPlaceId: trip.originPlaceId,
        toPlaceId: trip.destPlaceId,
        departAt: toInstant(trip.departAt),
      },
    });
  }
}
