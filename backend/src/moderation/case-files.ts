import { toInstant } from '@intercity/domain/cairo-time';
import { CASE_KINDS } from '@intercity/domain/cases';
import { nearestCity } from '@intercity/domain/place-areas';
import { Injectable } from '@nestjs/common';
import { NIL } from 'uuid';
import { Database } from '../database/database';
import { anyIdOf } from '../database/plans';
import { History } from '../history/history';
import type { TimelineEntry } from '../history/timeline-entry.response';
import { newestFirst, oldestFirst, type Page, pageOf } from '../paging/paging';
import { profileSql } from '../users/public-profile';
import type { User } from '../users/user.entity';
import { toAccount } from '../users/users.responses';
import { CASE_SUBJECT, type CaseSubject } from './case-subjects';
import {
  type CaseFile,
  type CaseParty,
  type CaseRow,
  type CaseSummary,
  toCaseSummary,
} from './cases.responses';
import type { CaseQuery } from './moderation.requests';
import { Refunds } from './refunds';

const CASES = `
  SELECT *,
    ${profileSql('"reporterId"')} AS reporter,
    ${profileSql('"againstId"')} AS against,
    (SELECT name FROM operators WHERE operators.id = "resolvedById") AS "resolvedBy"
  FROM cases`;

const NEWEST_FIRST = 'AND id < $1 ORDER BY id DESC LIMIT $2';
const RESOLVED = `${CASES} WHERE status = 'resolved' ${NEWEST_FIRST}`;
const INVOLVING = `${CASES} WHERE ("reporterId" = $3 OR "againstId" = $3) ${NEWEST_FIRST}`;
// Each kind gives its oldest from the index. Only the cursor's own kind starts after the cursor.
const MOST_URGENT_FIRST = `${CASES} WHERE id = ANY(ARRAY(
    SELECT oldest.id FROM unnest($3::text[]) WITH ORDINALITY queue (kind, place), LATERAL (
      SELECT id FROM cases WHERE status = 'open' AND kind = queue.kind
        AND (kind, id) > (queue.kind, CASE WHEN place - 1 = $4::numeric THEN $1::uuid ELSE '${NIL}' END)
      ORDER BY id LIMIT $2
    ) oldest WHERE place - 1 >= $4 ORDER BY place, oldest.id LIMIT $2))
  ORDER BY array_position($3, kind), id`;

const PARTIES = `
  SELECT *, (SELECT count(*) FROM cases WHERE "againstId" = users.id AND kind = 'report') AS reports
  FROM users WHERE id = ${anyIdOf('$1')} ORDER BY array_position($1, id)`;

@Injectable()
export class CaseFiles {
  constructor(
    private readonly db: Database,
    private readonly history: History,
    private readonly refunds: Refunds,
  ) {}

  async list(query: CaseQuery): Promise<Page<CaseSummary>> {
    return pageOf(await this.find(query), query, toCaseSummary, ({ kind }) =>
      CASE_KINDS.indexOf(kind),
    );
  }

  async get(id: string): Promise<CaseFile> {
    const row = await this.db.one<CaseRow & Pick<CaseFile, 'resolvedBy'>>(
      `${CASES} WHERE id = $1`,
      [id],
    );
    const { subjectKind, subjectId, note, tripId, position, resolution, resolvedBy } = row;
    const { customerId, providerId, startsAt, endsAt, ...subject } = await this.db.one<CaseSubject>(
      CASE_SUBJECT[subjectKind],
      [subjectId],
    );
    return {
      ...toCaseSummary(row),
      note,
      tripId,
      position: position && {
        lat: position.lat,
        lon: position.lon,
        nearPlaceId: nearestCity(position).id,
      },
      subject: {
        ...subject,
        startsAt: toInstant(startsAt),
        endsAt: toInstant(endsAt),
        timeline: await this.timelineOf(row),
      },
      parties: await this.partiesOf([row.reporterId, customerId], providerId),
      payments: await this.refunds.paymentsFor(subjectId),
      resolution,
      resolvedBy,
      resolvedAt: toInstant(row.resolvedAt),
    };
  }

  private find({ userId, status, ...page }: CaseQuery): Promise<CaseRow[]> {
    if (userId) return this.db.rows(INVOLVING, [...newestFirst(page), userId]);
    if (status === 'resolved') return this.db.rows(RESOLVED, newestFirst(page));
    return this.db.rows(MOST_URGENT_FIRST, [
      ...oldestFirst(page),
      CASE_KINDS,
      page.cursor?.rank ?? 0,
    ]);
  }

  /** A booking's own history does not say when its trip was changed or started. */
  private async timelineOf({ subjectKind, subjectId, tripId }: CaseRow): Promise<TimelineEntry[]> {
    const own = await this.history.timelineOf(subjectId);
    if (subjectKind !== 'booking' || !tripId) return own;
    const ofTrip = await this.history.timelineOf(tripId);
    return [
      ...own,
      ...ofTrip.filter(({ status }) => status === 'changed' || status === 'started'),
    ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
  }

  private async partiesOf(otherIds: (string | null)[], providerId: string): Promise<CaseParty[]> {
    const users = await this.db.rows<User & { reports: number }>(PARTIES, [
      [...otherIds, providerId],
    ]);
    return users.map((user) => ({
      ...toAccount(user),
      isProvider: user.id === providerId,
      timesReported: user.reports,
    }));
  }
}
