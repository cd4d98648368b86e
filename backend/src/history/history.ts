import { toInstant } from '@intercity/domain/cairo-time';
import { assertTransition, type StatusTable } from '@intercity/domain/status';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database, type Identified } from '../database/database';
import { StatusChange } from './status-change.entity';
import type { TimelineEntry } from './timeline-entry.response';

type WithStatus = Identified & { status: string };

/** An entity class that names its status table in a static `transitions`. */
interface StatefulEntity<Row extends WithStatus> {
  new (): Row;
  transitions: StatusTable<Row['status']>;
}

@Injectable()
export class History {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** The one way to change the status of a locked row: checked, saved and recorded. */
  async move<Row extends WithStatus>(
    entity: StatefulEntity<Row>,
    row: Row,
    status: Row['status'],
    changes: Partial<Row> = {},
  ): Promise<void> {
    assertTransition(entity.transitions, row.status, status);
    await this.db.update<Row>(entity, row, { ...changes, status });
    await this.record(row.id, status);
  }

  /** Adds a first status, or an event that changes no status, to a timeline. */
  async record(subjectId: string, status: string): Promise<void> {
    await this.db.insert(StatusChange, {
      id: newId(),
      createdAt: this.clock.now(),
      subjectId,
      status,
    });
  }

  async timelineOf(subjectId: string): Promise<TimelineEntry[]> {
    const changes = await this.db.rows<StatusChange>(
      'SELECT * FROM status_changes WHERE "subjectId" = $1 ORDER BY id',
      [subjectId],
    );
    return changes.map(({ status, createdAt }) => ({ status, at: toInstant(createdAt) }));
  }
}
