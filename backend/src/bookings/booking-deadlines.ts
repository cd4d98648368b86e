import { toInstant } from '@intercity/domain/cairo-time';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { Trip } from '../trips/trip.entity';
import { BookingEndings } from './booking-endings';
import { BookingNotices } from './booking-notices';
import { BookingStore } from './booking-store';
import { Booking } from './booking.entity';

@Injectable()
export class BookingDeadlines {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly store: BookingStore,
    private readonly endings: BookingEndings,
    private readonly notices: BookingNotices,
    deadlines: Deadlines,
  ) {
    deadlines.register({
      name: 'unanswered bookings',
      entity: Booking,
      due: `status = 'pending' AND "answerBy" <= $1`,
      lockFirst: ({ tripId }) => db.lock(Trip, tripId),
      enforce: ({ id }) => this.lapse(id),
    });
    deadlines.register({
      name: 'booking reminders',
      entity: Booking,
      due: '"remindAt" <= $1',
      enforce: (booking) => this.remind(booking),
    });
  }

  private async lapse(bookingId: string): Promise<void> {
    const { trip, booking } = await this.store.lock(bookingId);
    await this.endings.end(trip, [booking], 'lapsed');
  }

  private async remind(booking: Booking): Promise<void> {
    const { id, status, driverId, answerBy, departAt } = booking;
    await this.db.update(Booking, booking, { remindAt: null });
    // After downtime, the moment itself may have passed.
    if (this.clock.now() >= departAt) return;
    if (status === 'pending') {
      await this.notices.tell(driverId, booking, 'booking_waiting', {
        answerBy: toInstant(answerBy),
      });
    } else {
      await this.notices.tellRiders(await this.store.get(id), 'ride_reminder');
    }
  }
}
