import type { CalendarDate } from '@intercity/domain/calendar';
import type { Piastres } from '@intercity/domain/money';
import * as Out from '../http/response-fields';

export class QueueSizes {
  @Out.WholeNumber() cases!: number;
  @Out.WholeNumber() documents!: number;
  @Out.WholeNumber() withdrawals!: number;
  @Out.WholeNumber() transfers!: number;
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
