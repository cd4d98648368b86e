import { assertMayRide, cancelledAs, quoteCancellation } from '@intercity/domain/booking-terms';
import { toPiastres } from '@intercity/domain/money';
import { Refusal, refusalOf } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { Trip } from '../trips/trip.entity';
import { AccountDeleted, AccountDeletionAsked, AccountSuspended } from '../users/account.events';
import { StandingLowered } from '../verification/verification.events';
import { Holds } from '../wallet/holds';
import { BookingEndings } from './booking-endings';
import { BookingNotices } from './booking-notices';
import { BookingStore, type LockedBooking, type Payer } from './booking-store';
import { Booking } from './booking.entity';
import { Invitation } from './invitation.entity';

/** What a suspension, a revoked document or a deletion does to a passenger's rides. */
@Injectable()
export class BookingAccounts {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly holds: Holds,
    private readonly store: BookingStore,
    private readonly endings: BookingEndings,
    private readonly notices: BookingNotices,
    events: EventBus,
  ) {
    events.on(AccountSuspended, ({ userId }) => this.refundComingRides(userId));
    events.on(StandingLowered, ({ user }) =>
      this.refundComingRides(user.id, (trip) => !refusalOf(() => assertMayRide(trip, user))),
    );
    events.on(AccountDeletionAsked, async ({ userId }) => {
      if ((await store.liveOf(userId)).length > 0) throw new Refusal('HAS_ACTIVE_BOOKING');
    });
    events.on(AccountDeleted, ({ userId }) => this.eraseWordsOf(userId));
  }

  private async refundComingRides(
    userId: string,
    mayStay?: (trip: Trip) => boolean,
  ): Promise<void> {
    const bookings = await this.store.liveOf(userId);
    // Every trip is locked before the first wallet is.
    for (const { tripId } of bookings) await this.db.lock(Trip, tripId);
    for (const { id } of bookings) {
      const locked = await this.store.lock(id);
      if (!mayStay?.(locked.trip)) await this.refund(userId, locked);
    }
  }

  private async refund(userId: string, { trip, booking }: LockedBooking): Promise<void> {
    // Someone already on the road finishes the ride.
    if (!quoteCancellation(booking, trip, this.clock.now())) return;
    const companion = booking.companions.find((payer) => payer.userId === userId);
    if (companion) return this.dropSeatOf(companion, { trip, booking });
    await this.endings.end(trip, [booking], cancelledAs(booking));
  }

  /** The booker no longer holds this seat's price, so the seat goes with its companion. */
  private async dropSeatOf(companion: Payer, { trip, booking }: LockedBooking): Promise<void> {
    const seats = booking.seats - 1;
    await this.holds.cancel(companion.holdId);
    await this.db.delete(Invitation, {
      bookingId: booking.id,
      companionId: companion.userId,
    });
    await this.db.update(Booking, booking, { seats, amount: toPiastres(booking.seatPrice, seats) });
    if (booking.status === 'accepted') await this.endings.freeSeats(trip, booking, 1);
    for (const userId of [booking.passengerId, booking.driverId]) {
      await this.notices.tell(userId, booking, 'companion_left');
    }
  }

  /** A note or a reason may hold a phone number or an address. */
  private async eraseWordsOf(userId: string): Promise<void> {
    await this.db.write(`UPDATE bookings SET note = '' WHERE "passengerId" = $1`, [userId]);
    await this.db.write(
      `UPDATE bookings SET "declineReason" = NULL
       WHERE "tripId" IN (SELECT id FROM trips WHERE "driverId" = $1 AND "endedAt" IS NOT NULL)`,
      [userId],
    );
  }
}
