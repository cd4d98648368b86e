import type { Ticket } from '@intercity/api-client';
import { cairoDate, dateOf } from '@intercity/domain/cairo-time';
import type { CalendarDate } from '@intercity/domain/calendar';

/** The day that the rider meant to travel, unless it has passed. */
export function dayStillWanted({ departAt }: Pick<Ticket, 'departAt'>): CalendarDate | undefined {
  const day = dateOf(departAt);
  return day >= cairoDate(new Date()) ? day : undefined;
}
