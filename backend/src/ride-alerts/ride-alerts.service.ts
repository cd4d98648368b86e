import { cairoDate } from '@intercity/domain/cairo-time';
import { Refusal } from '@intercity/domain/refusal';
import { assertSearchable, MAX_RIDE_ALERTS, spanOf } from '@intercity/domain/trip-search';
import { Injectable } from '@nestjs/common';
import type { Booking } from '../bookings/booking.entity';
import { BookingAccepted } from '../bookings/booking.events';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { EventBus } from '../events/event-bus';
import { type Page, pageOf, type PageQuery, soonestFirst } from '../paging/paging';
import type { WantedSeats } from '../trip-search/trip-search.requests';
import { AccountDeleted, AccountSuspended } from '../users/account.events';
import { UsersService } from '../users/users.service';
import { RideAlert } from './ride-alert.entity';
import { type RideAlertView, toRideAlertView } from './ride-alerts.responses';
import { areasOf } from './route-demand';

@Injectable()
export class RideAlertsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    deadlines: Deadlines,
    events: EventBus,
  ) {
    deadlines.expire(RideAlert, '"expiresAt" <= $1');
    events.on(BookingAccepted, ({ booking }) => this.removeMetBy(booking));
    for (const event of [AccountSuspended, AccountDeleted]) {
      events.on(event, ({ userId }) => db.delete(RideAlert, { userId }));
    }
  }

  /** Asking again for the same route and date changes the number of seats. */
  set(userId: string, wanted: WantedSeats): Promise<RideAlert> {
    const { originPlaceId, destPlaceId, date, seats } = wanted;
    const [now, [, expiresAt]] = [this.clock.now(), spanOf(date)];
    assertSearchable(wanted);
    if (expiresAt <= now) throw new Refusal('ALERT_DATE_PASSED').at('date');

    return this.db.transaction(async () => {
      await this.users.lockLive(userId);
      const alert = await this.db.one<RideAlert>(
        `INSERT INTO ride_alerts
           (id, "createdAt", "userId", "originPlaceId", "destPlaceId", date, seats, "expiresAt")
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (date, "originPlaceId", "destPlaceId", "userId") DO UPDATE SET seats = $7
         RETURNING *`,
        [newId(), now, userId, originPlaceId, destPlaceId, date, seats, expiresAt],
      );
      if ((await this.db.manager.countBy(RideAlert, { userId })) > MAX_RIDE_ALERTS) {
        throw new Refusal('TOO_MANY_ALERTS', { max: MAX_RIDE_ALERTS });
      }
      return alert;
    });
  }

  /** The soonest first. */
  async list(userId: string, query: PageQuery): Promise<Page<RideAlertView>> {
    const rows = await this.db.rows<RideAlert>(
      `SELECT * FROM ride_alerts
       WHERE "userId" = $1 AND "expiresAt" > $2 AND ("expiresAt", id) > ($3, $4)
       ORDER BY "expiresAt", id LIMIT $5`,
      [userId, this.clock.now(), ...soonestFirst(query)],
    );
    return pageOf(rows, query, toRideAlertView, (alert) => alert.expiresAt.getTime());
  }

  /** One that has just gone off, or is someone else's, is simply not there. */
  async remove(userId: string, id: string): Promise<void> {
    await this.db.delete(RideAlert, { id, userId });
  }

  /** Waiting for an alert while the trip is locked could deadlock, so a busy one is skipped. */
  private async removeMetBy({
    passengerId,
    departAt,
    fromPlaceId,
    toPlaceId,
  }: Booking): Promise<void> {
    await this.db.write(
      `DELETE FROM ride_alerts WHERE id IN (
         SELECT id FROM ride_alerts
         WHERE "userId" = $1 AND date = $2 AND "originPlaceId" = ANY($3) AND "destPlaceId" = ANY($4)
         FOR UPDATE SKIP LOCKED)`,
      [passengerId, cairoDate(departAt), areasOf(fromPlaceId), areasOf(toPlaceId)],
    );
  }
}
