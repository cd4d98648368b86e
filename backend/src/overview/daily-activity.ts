import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays, type CalendarDate, datesIn } from '@intercity/domain/calendar';
import { earliest, MINUTE } from '@intercity/domain/durations';
import { piastres } from '@intercity/domain/money';
import { spanOf } from '@intercity/domain/trip-search';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import type { ActivityDay } from './overview.responses';

type Totals = Omit<ActivityDay, 'date'>;

/** Longer than any transaction, so no row that is this old can still be on its way. */
const SETTLING_TIME = 10 * MINUTE;

const IN_SPAN = '"createdAt" >= $1 AND "createdAt" < $2';
const TOTALS = `
  SELECT
    (SELECT count(*) FROM bookings WHERE ${IN_SPAN}) AS bookings,
    (SELECT count(*) FROM rentals WHERE ${IN_SPAN}) AS rentals,
    (SELECT coalesce(sum(CASE "toAccount" WHEN 'fee' THEN amount ELSE -amount END), 0)
     FROM ledger_entries
     WHERE ("toAccount" = 'fee' OR "fromAccount" = 'fee') AND ${IN_SPAN}) AS fees`;

/** These rows are never deleted or redated, so the settled past is counted only once. */
@Injectable()
export class DailyActivity {
  private readonly settled = new Map<CalendarDate, { until: number; totals: Promise<Totals> }>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** By Cairo date, ending today. */
  async ofLast(days: number): Promise<ActivityDay[]> {
    const now = this.clock.now();
    const today = cairoDate(now);
    const settledBy = new Date((Math.floor(now.getTime() / SETTLING_TIME) - 1) * SETTLING_TIME);
    const activity: ActivityDay[] = [];
    // A day at a time, which leaves the other connections to people's requests.
    for (const date of datesIn({ startDate: addDays(today, 1 - days), endDate: today })) {
      activity.push({ date, ...(await this.totalsOn(date, settledBy)) });
    }
    return activity;
  }

  private async totalsOn(date: CalendarDate, settledBy: Date): Promise<Totals> {
    const [starts, ends] = spanOf(date);
    if (settledBy <= starts) return this.count(starts, ends);
    const settled = await this.countOnce(date, starts, earliest(settledBy, ends));
    if (settledBy >= ends) return settled;
    const recent = await this.count(settledBy, ends);
    return {
      bookings: settled.bookings + recent.bookings,
      rentals: settled.rentals + recent.rentals,
      fees: piastres(settled.fees + recent.fees),
    };
  }

  private countOnce(date: CalendarDate, starts: Date, until: Date): Promise<Totals> {
    const known = this.settled.get(date);
    if (known?.until === until.getTime()) return known.totals;
    const totals = this.count(starts, until);
    this.settled.set(date, { until: until.getTime(), totals });
    totals.catch(() => this.settled.delete(date));
    return totals;
  }

  private count(since: Date, until: Date): Promise<Totals> {
    return this.db.one<Totals>(TOTALS, [since, until]);
  }
}
