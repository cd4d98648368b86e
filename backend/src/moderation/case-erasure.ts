import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { AccountDeleted } from '../users/account.events';

// Free text about a person can hold their name or phone, whoever wrote it.
const FORGET_PERSON = `
  UPDATE cases SET note = '', resolution = NULL,
    position = CASE WHEN "reporterId" <> $1 THEN position END
  WHERE "reporterId" = $1 OR "againstId" = $1 OR "subjectId" = ANY(ARRAY(
    SELECT id FROM rentals WHERE "renterId" = $1 OR "ownerId" = $1
    UNION ALL SELECT id FROM trips WHERE "driverId" = $1 AND "endedAt" IS NOT NULL))`;

@Injectable()
export class CaseErasure {
  constructor(db: Database, events: EventBus) {
    events.on(AccountDeleted, ({ userId }) => db.write(FORGET_PERSON, [userId]));
  }
}
