import { BOOKING_NOTE_LENGTH } from '@intercity/domain/bookings';
import { REASON_LENGTH, SEATS } from '@intercity/domain/limits';
import type { Piastres } from '@intercity/domain/money';
import * as In from '../http/request-fields';
import { PageQuery } from '../paging/paging';

export class NewBooking {
  @In.Id() tripId!: string;
  @In.WholeNumber(SEATS) seats!: number;
  @In.CityId({ optional: true }) fromPlaceId?: string;
  @In.CityId({ optional: true }) toPlaceId?: string;
  @In.Text(BOOKING_NOTE_LENGTH, { optional: true }) note?: string;
  @In.ShownAmount() expectedAmount?: Piastres;
}

export class BookingDecline {
  @In.Text(REASON_LENGTH, { optional: true }) reason?: string;
}

export class BookingCancellation {
  @In.ShownAmount() expectedRefund?: Piastres;
}

export class MyBookingsQuery extends PageQuery {
  @In.Choice(['upcoming', 'past'], {
    optional: true,
    description: 'Upcoming ones come soonest first. Otherwise the newest is first.',
  })
  when?: 'upcoming' | 'past';
}
