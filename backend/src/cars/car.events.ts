// Both are published with the car locked. Requests that they make impossible must be declined.
import type { DateRange } from '@intercity/domain/calendar';

export class CarDatesBlocked {
  constructor(
    readonly carId: string,
    readonly range: DateRange,
  ) {}
}

/** The owner removed the listing. */
export class CarWithdrawn {
  constructor(readonly carId: string) {}
}
