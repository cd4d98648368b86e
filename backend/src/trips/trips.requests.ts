import { WEEKDAYS } from '@intercity/domain/calendar';
import { SEAT_PRICE_POUNDS, SEATS } from '@intercity/domain/limits';
import type { Pounds } from '@intercity/domain/money';
import { TOLLS_POUNDS } from '@intercity/domain/price-guide';
import {
  LUGGAGE_SIZES,
  type LuggageSize,
  MEETING_POINT_LENGTH,
  SHARED_COST_POUNDS,
  TRIP_NOTES_LENGTH,
} from '@intercity/domain/trip';
import {
  EXTRA_MINUTES,
  LEG_PRICE_POUNDS,
  STOPS_BETWEEN,
  type Waypoint,
} from '@intercity/domain/trip-route';
import { REPEAT_WEEKS, type WeeklyRepeat } from '@intercity/domain/trip-schedule';
import * as In from '../http/request-fields';
import { PageQuery } from '../paging/paging';

const WEEKDAY = { min: 0, max: 6 };
const LEGS = { min: 1, max: STOPS_BETWEEN.max + 1 };

class StopRequest implements Waypoint {
  @In.CityId() placeId!: string;
  @In.Text(MEETING_POINT_LENGTH, { optional: true }) meetingPoint?: string;
  @In.WholeNumber(EXTRA_MINUTES, {
    optional: true,
    description: 'For traffic or a break on the way here.',
  })
  extraMinutes?: number;
}

class RepeatRequest implements WeeklyRepeat {
  @In.WholeNumber(WEEKDAY, { list: { min: 1, max: WEEKDAYS.length }, description: 'Sunday is 0.' })
  weekdays!: number[];
  @In.WholeNumber(REPEAT_WEEKS) weeks!: number;
}

/** What a driver may leave out, both when posting and when editing. */
class TripOptions {
  @In.Text(MEETING_POINT_LENGTH, { clearable: true }) dropoffText?: string | null;
  @In.Nested(StopRequest, { optional: true, list: STOPS_BETWEEN }) stops?: readonly StopRequest[];
  @In.Pounds(LEG_PRICE_POUNDS, {
    optional: true,
    list: LEGS,
    description: 'By distance, if left out.',
  })
  legPrices?: Pounds[];
  @In.Pounds(SHARED_COST_POUNDS, { clearable: true }) sharedCost?: Pounds | null;
  @In.Pounds(TOLLS_POUNDS, { optional: true }) tolls?: Pounds;
  @In.Flag({ optional: true }) autoAccept?: boolean;
  @In.Text(TRIP_NOTES_LENGTH, { clearable: true }) notes?: string | null;
  @In.Choice(LUGGAGE_SIZES, { optional: true }) luggage?: LuggageSize;
  @In.Flag({ optional: true }) smoking?: boolean;
  @In.Flag({ optional: true }) pets?: boolean;
  @In.Flag({ optional: true }) airConditioning?: boolean;
  @In.Flag({ optional: true }) twoInBack?: boolean;
  @In.Flag({ optional: true }) verifiedOnly?: boolean;
  @In.Flag({ optional: true }) womenOnly?: boolean;
}

/** One trip, as its driver describes it. */
export class TripOffer extends TripOptions {
  @In.Id() vehicleId!: string;
  @In.CityId() originPlaceId!: string;
  @In.CityId() destPlaceId!: string;
  @In.Text(MEETING_POINT_LENGTH) pickupText!: string;
  @In.Moment() departAt!: Date;
  @In.WholeNumber(SEATS) seatsTotal!: number;
  @In.Pounds(SEAT_PRICE_POUNDS) pricePerSeat!: Pounds;
}

export class NewTrip extends TripOffer {
  @In.Moment({
    optional: true,
    description: 'Also posts the way back, which leaves from `dropoffText`.',
  })
  returnAt?: Date;
  @In.Nested(RepeatRequest, { optional: true }) repeat?: RepeatRequest;
}

export class TripChanges extends TripOptions implements Partial<TripOffer> {
  @In.Id({ omittable: true }) vehicleId?: string;
  @In.CityId({ omittable: true }) originPlaceId?: string;
  @In.CityId({ omittable: true }) destPlaceId?: string;
  @In.Text(MEETING_POINT_LENGTH, { omittable: true }) pickupText?: string;
  @In.Moment({ omittable: true }) departAt?: Date;
  @In.WholeNumber(SEATS, { omittable: true }) seatsTotal?: number;
  @In.Pounds(SEAT_PRICE_POUNDS, { omittable: true }) pricePerSeat?: Pounds;
}

export class MyTripsQuery extends PageQuery {
  @In.Choice(['upcoming', 'past'], {
    optional: true,
    description: 'Otherwise all, last posted first.',
  })
  when?: 'upcoming' | 'past';
}
