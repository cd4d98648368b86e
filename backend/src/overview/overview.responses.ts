import type { CalendarDate } from '@intercity/domain/calendar';
import type { Piastres } from '@intercity/domain/money';
import { MOST_WAITING_COUNTED } from '@intercity/domain/operators';
import * as Out from '../http/response-fields';

const SIZE = { description: `${MOST_WAITING_COUNTED} means that many or more.` };

export class QueueSizes {
  @Out.WholeNumber(SIZE) cases!: number;
  @Out.WholeNumber(SIZE) documents!: number;
  @Out.WholeNumber(SIZE) withdrawals!: number;
  @Out.WholeNumber(SIZE) transfers!: number;
  @Out.Id({ list: true, description: 'The open SOS cases, newest first.' }) sosIds!: string[];
}

export class ActivityDay {
  @Out.CalendarDate() date!: CalendarDate;
  @Out.WholeNumber({ description: 'Requested on this date.' }) bookings!: number;
  @Out.WholeNumber({ description: 'Requested on this date.' }) rentals!: number;
  @Out.Piastres({ description: 'Less the refunds that the fee account covered.' }) fees!: Piastres;
}

export class Activity {
  @Out.Nested(ActivityDay, { list: true }) days!: ActivityDay[];
}
