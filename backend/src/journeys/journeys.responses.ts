import type { Instant } from '@intercity/domain/cairo-time';
import type { Piastres } from '@intercity/domain/money';
import { TimelineEntry } from '../history/timeline-entry.response';
import * as Out from '../http/response-fields';
import { TripView } from '../trips/trips.responses';

export class TripDetails extends TripView {
  @Out.Nested(TimelineEntry, { list: true, description: 'Empty for anyone but the driver.' })
  timeline!: TimelineEntry[];
}

export class TripCancellationCost {
  @Out.WholeNumber() trips!: number;
  @Out.WholeNumber({ description: 'Pending and accepted.' }) bookings!: number;
  @Out.Piastres() refund!: Piastres;
  @Out.WholeNumber({ description: 'Strikes that would count towards a pause.' })
  countingStrikes!: number;
  @Out.Instant({ nullable: true, description: 'The pause in posting that they would bring.' })
  pausedUntil!: Instant | null;
}
