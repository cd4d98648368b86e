import { later } from '@intercity/domain/durations';
import { POSITIONS_KEPT_FOR } from '@intercity/domain/tracking';
import { Injectable } from '@nestjs/common';
import { CasesService } from '../cases/cases.service';
import { hasOpenCaseSql } from '../cases/cases.sql';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { EventBus } from '../events/event-bus';
import { TripEnded } from '../trips/trip.events';
import { AccountDeleted } from '../users/account.events';
import { EndedTrack } from './ended-track.entity';
import { TripLocation } from './trip-location.entity';

const BRING_FORWARD = `
  UPDATE ended_tracks SET "purgeAt" = $2
  WHERE id IN (SELECT id FROM trips WHERE "driverId" = $1 AND "endedAt" IS NOT NULL)`;

/** Forgets where a car went. An open case about the trip keeps its positions as evidence. */
@Injectable()
export class PositionPurge {
  constructor(
    db: Database,
    clock: Clock,
    cases: CasesService,
    deadlines: Deadlines,
    events: EventBus,
  ) {
    events.on(TripEnded, ({ trip }) =>
      db.insert(EndedTrack, { id: trip.id, purgeAt: later(clock.now(), POSITIONS_KEPT_FOR) }),
    );
    events.on(AccountDeleted, ({ userId }) => db.write(BRING_FORWARD, [userId, clock.now()]));
    deadlines.register({
      name: 'purge positions',
      entity: EndedTrack,
      due: `"purgeAt" <= $1 AND NOT ${hasOpenCaseSql('tripId', 'ended_tracks.id')}`,
      async enforce({ id }) {
        await db.delete(TripLocation, { tripId: id });
        await db.delete(EndedTrack, { id });
        await cases.forgetPositions(id);
      },
    });
  }
}
