import { type BookingEnding, STATUS_BY_ENDING } from '@intercity/domain/bookings';
import { cancellationRefund } from '@intercity/domain/cancellation';
import type { NoticeType } from '@intercity/domain/codes';
import { seatShare } from '@intercity/domain/cost-split';
import { afterFee, type Piastres, piastres, toPiastres } from '@intercity/domain/money';
import { seatsLeftOn } from '@intercity/domain/trip-legs';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { EventBus } from '../events/event-bus';
import { History } from '../history/history';
import { Realtime } from '../realtime/realtime';
import { TripSeats } from '../trips/trip-seats';
import type { Trip } from '../trips/trip.entity';
import { Holds, payeeFor } from '../wallet/holds';
import { WalletService } from '../wallet/wallet.service';
import { BookingNotices } from './booking-notices';
import { BookingStore, type Party, payersOf, riderIdsOf } from './booking-store';
import { Booking } from './booking.entity';
import { SeatsFreed } from './booking.events';

/** Whoever ended the booking is left out. */
const WHO_IS_TOLD: Record<
  BookingEnding,
  Partial<Record<'riders' | 'companions' | 'driver', NoticeType>>
> = {
  arrived: { riders: 'ride_completed' },
  declined: { riders: 'booking_declined' },
  lapsed: { riders: 'booking_lapsed' },
  no_room: { riders: 'booking_no_room' },
  trip_cancelled: { riders: 'ride_cancelled' },
  withdrawn: { companions: 'booking_called_off', driver: 'booking_withdrawn' },
  cancelled_free: { companions: 'booking_called_off', driver: 'booking_cancelled' },
  cancelled_late: { companions: 'booking_called_off', driver: 'booking_cancelled_late' },
};

function seatChargeFor(trip: Trip, booking: Booking, ending: BookingEnding): Piastres {
  if (ending === 'arrived') return toPiastres(seatShare(trip, booking));
  const held = toPiastres(booking.seatPrice);
  return piastres(held - cancellationRefund(held, ending === 'cancelled_late'));
}

/** The one place where a booking ends: its status, money, seats and notices. The trip is locked. */
@Injectable()
export class BookingEndings {
  constructor(
    private readonly clock: Clock,
    private readonly history: History,
    private readonly events: EventBus,
    private readonly realtime: Realtime,
    private readonly wallets: WalletService,
    private readonly holds: Holds,
    private readonly tripSeats: TripSeats,
    private readonly store: BookingStore,
    private readonly notices: BookingNotices,
  ) {}

  async end(trip: Trip, bookings: Party[], ending: BookingEnding): Promise<void> {
    if (bookings.length === 0) return;
    await this.wallets.lock([trip.driverId, ...bookings.flatMap(riderIdsOf)]);
    for (const booking of bookings) {
      const seatCharge = seatChargeFor(trip, booking, ending);
      const changes = { ending, seatCharge, endedAt: this.clock.now(), remindAt: null };
      await this.history.move(Booking, booking, STATUS_BY_ENDING[ending], changes);
      await this.endHolds(trip, booking, seatCharge);
      await this.announce(booking, ending, seatCharge);
      if (ending === 'cancelled_free' || ending === 'cancelled_late') {
        await this.freeSeats(trip, booking, booking.seats);
      }
    }
  }

  async declineUnfitting(trip: Trip): Promise<void> {
    const unfitting = (await this.store.liveOn(trip.id)).filter(
      (booking) =>
        booking.status === 'pending' && booking.seats > seatsLeftOn(trip.legSeatsLeft, booking),
    );
    await this.end(trip, unfitting, 'no_room');
  }

  async freeSeats(trip: Trip, booking: Booking, seats: number): Promise<void> {
    await this.tripSeats.giveBack(trip, booking, seats);
    await this.events.publish(new SeatsFreed(trip.id));
  }

  private async endHolds(trip: Trip, booking: Party, seatCharge: Piastres): Promise<void> {
    const driver = payeeFor(trip.driverId, trip.arriveAt);
    for (const { holdId, seats } of payersOf(booking)) {
      if (booking.ending === 'arrived') {
        await this.holds.settle(holdId, { ...driver, amount: piastres(seatCharge * seats) });
      } else if (booking.acceptedAt) {
        await this.holds.cancel(holdId, booking.ending === 'cancelled_late' ? driver : undefined);
      } else {
        await this.holds.release(holdId);
      }
    }
  }

  private async announce(
    booking: Party,
    ending: BookingEnding,
    seatCharge: Piastres,
  ): Promise<void> {
    const { riders, companions = riders, driver } = WHO_IS_TOLD[ending];
    for (const { userId, seats } of payersOf(booking)) {
      const type = userId === booking.passengerId ? riders : companions;
      const paid = seatCharge * seats;
      const refund = toPiastres(booking.seatPrice, seats) - paid;
      if (type) await this.notices.tell(userId, booking, type, { paid, refund });
    }
    const earning = afterFee(piastres(seatCharge * booking.seats));
    if (driver) await this.notices.tell(booking.driverId, booking, driver, { earning });
    else this.realtime.refresh([booking.driverId]);
  }
}
