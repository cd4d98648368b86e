import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { cairoMoment, toInstant } from '@intercity/domain/cairo-time';
import { addDays, type DateRange } from '@intercity/domain/calendar';
import { Injectable } from '@nestjs/common';
import { type Options, stringify } from 'csv-stringify';
import { NIL } from 'uuid';
import { Database, type Identified } from '../database/database';
import type { Spreadsheet } from './spreadsheets';

const BATCH_SIZE = 1000;

const FOR_SPREADSHEETS: Options = {
  // Without the byte order mark, Excel garbles Arabic.
  bom: true,
  header: true,
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
  cast: {
    date: (moment) => toInstant(moment).slice(0, 19).replace('T', ' '),
    // Under Arabic regional settings Excel starts a new cell at a semicolon or line break too.
    string: (text) => text.replace(/[;\r\n](?=[\s"]*[=+\-@])/g, "$&'"),
  },
};

@Injectable()
export class CsvExports {
  constructor(private readonly db: Database) {}

  async write(
    { select, columns }: Spreadsheet,
    dates: Partial<DateRange>,
    to: Writable,
  ): Promise<void> {
    const csv = stringify({ ...FOR_SPREADSHEETS, columns });
    await pipeline(this.rowsOf(select, dates), csv, to).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  }

  /** In batches, not through a cursor, so that a slow download holds no connection. */
  private async *rowsOf(
    select: string,
    { startDate, endDate }: Partial<DateRange>,
  ): AsyncGenerator<Identified> {
    const from = startDate ? cairoMoment(startDate) : '-infinity';
    const until = endDate ? cairoMoment(addDays(endDate, 1)) : 'infinity';
    let afterId: string | undefined = NIL;
    while (afterId) {
      const batch: Identified[] = await this.db.rows(
        `${select} WHERE record.id > $1 AND record."createdAt" >= $2 AND record."createdAt" < $3
         ORDER BY record.id LIMIT ${BATCH_SIZE}`,
        [afterId, from, until],
      );
      yield* batch;
      afterId = batch[BATCH_SIZE - 1]?.id;
    }
  }
}
