import { cairoDate, cairoMoment } from '@intercity/domain/cairo-time';
import { addDays, datesIn } from '@intercity/domain/calendar';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import type { ActivityDay, QueueSizes } from './overview.responses';

const QUEUE_SIZES = `
  SELECT
    (SELECT count(*) FROM cases WHERE status = 'open') AS cases,
    (SELECT count(*) FROM documents WHERE status = 'pending') AS documents,
    (SELECT count(*) FROM withdrawals WHERE status = 'requested') AS withdrawals,
    (SELECT count(*) FROM top_ups WHERE gateway = 'transfer' AND status = 'pending') AS transfers,
    ARRAY(SELECT id FROM cases WHERE status = 'open' AND kind = 'sos' ORDER BY id DESC) AS "sosIds"`;

const THAT_DAY = '"createdAt" >= day.starts AND "createdAt" < day.ends';

const ACTIVITY = `
  SELECT day.date,
    (SELECT count(*) FROM bookings WHERE ${THAT_DAY}) AS bookings,
    (SELECT count(*) FROM rentals WHERE ${THAT_DAY}) AS rentals,
    (SELECT coalesce(sum(CASE "toAccount" WHEN 'fee' THEN amount ELSE -amount END), 0)
     FROM ledger_entries
     WHERE ("toAccount" = 'fee' OR "fromAccount" = 'fee') AND ${THAT_DAY}) AS fees
  FROM unnest($1::date[], $2::timestamptz[], $3::timestamptz[]) AS day (date, starts, ends)
  ORDER BY day.date`;

@Injectable()
export class OverviewService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  queueSizes(): Promise<QueueSizes> {
    return this.db.one<QueueSizes>(QUEUE_SIZES);
  }

  /** By Cairo date, ending today. */
  activity(days: number): Promise<ActivityDay[]> {
    const today = cairoDate(this.clock.now());
    const dates = datesIn({ startDate: addDays(today, 1 - days), endDate: today });
    return this.db.rows<ActivityDay>(ACTIVITY, [
      dates,
      dates.map((date) => cairoMoment(date)),
      dates.map((date) => cairoMoment(addDays(date, 1))),
    ]);
  }
}
