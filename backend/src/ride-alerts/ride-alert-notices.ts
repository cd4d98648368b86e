import { toInstant } from '@intercity/domain/cairo-time';
import { Injectable } from '@nestjs/common';
import { SeatsFreed } from '../bookings/booking.events';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { PushSender } from '../notifications/push-sender';
import { legSeatsSql } from '../trip-search/matching-parts';
import type { TripPart } from '../trips/trip-part.entity';
import { TripPosted } from '../trips/trip.events';
import type { RideAlert } from './ride-alert.entity';

type Match = Pick<RideAlert, 'userId' | 'seats'> &
  Pick<TripPart, 'fromPlaceId' | 'toPlaceId' | 'departAt'>;

// Deleting an alert claims it, so that two trips posted at once cannot both announce themselves.
// Someone who is on the trip, or whose own cancellation freed the seat, keeps waiting.
const CLAIM_MATCHES = `WITH matched AS (
    SELECT alert.id, alert."userId", alert.seats, part."fromPlaceId", part."toPlaceId", part."departAt"
    FROM trips trip
    JOIN trip_parts part ON part."tripId" = trip.id AND part."departAt" > $2
    JOIN ride_alerts alert ON alert.date = part.date
      AND alert."originPlaceId" = ANY(ARRAY[part."fromPlaceId", part."fromGovernorateId"])
      AND alert."destPlaceId" = ANY(ARRAY[part."toPlaceId", part."toGovernorateId"])
    JOIN users rider ON rider.id = alert."userId" AND rider.id <> trip."driverId"
    WHERE trip.id = $1 AND alert.seats <= ALL(${legSeatsSql('part')})
      AND (rider.verification = 'verified' OR NOT (trip."verifiedOnly" OR trip."womenOnly"))
      AND (rider.gender = 'female' OR NOT trip."womenOnly")
      AND NOT EXISTS (
        SELECT FROM bookings WHERE "tripId" = trip.id AND "passengerId" = rider.id
          AND status <> 'declined' AND coalesce("endedAt", 'infinity') >= alert."createdAt")
    FOR UPDATE OF alert SKIP LOCKED
  ), claimed AS (DELETE FROM ride_alerts WHERE id IN (SELECT id FROM matched))
  SELECT DISTINCT ON ("userId") * FROM matched ORDER BY "userId", seats DESC, "departAt"`;

/** Tells each person who is waiting, once, about the first trip that they could book. */
@Injectable()
export class RideAlertNotices {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly push: PushSender,
    events: EventBus,
  ) {
    events.on(TripPosted, ({ trip }) => this.announce(trip.id));
    events.on(SeatsFreed, ({ tripId }) => this.announce(tripId));
  }

  private async announce(tripId: string): Promise<void> {
    const matches = await this.db.rows<Match>(CLAIM_MATCHES, [tripId, this.clock.now()]);
    for (const { userId, seats, fromPlaceId, toPlaceId, departAt } of matches) {
      await this.push.deliver(userId, {
        type: 'ride_alert_matched',
        subject: { kind: 'trip', id: tripId },
        details: { fromPlaceId, toPlaceId, seats, departAt: toInstant(departAt) },
      });
    }
  }
}
