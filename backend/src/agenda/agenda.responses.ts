import type { Instant } from '@intercity/domain/cairo-time';
import type { SubjectKind } from '@intercity/domain/subject';
import * as Out from '../http/response-fields';

const APPOINTMENT_KINDS = ['trip', 'booking', 'rental'] as const satisfies SubjectKind[];

/** A departure or a pickup that someone must turn up for. */
export class Appointment {
  @Out.Choice(APPOINTMENT_KINDS) kind!: (typeof APPOINTMENT_KINDS)[number];
  @Out.Id() id!: string;
  @Out.Text() placeId!: string;
  @Out.Instant() at!: Instant;
}

/** What a phone must keep doing while the app is closed. */
export class Agenda {
  @Out.Id({ list: true, description: "Started trips that need this driver's position." })
  drivingTripIds!: string[];
  @Out.Nested(Appointment, { list: true, description: 'Soonest first.' })
  appointments!: Appointment[];
}
