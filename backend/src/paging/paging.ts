import { PAGE_SIZE } from '@intercity/domain/limits';
import { Refusal } from '@intercity/domain/refusal';
import type { Type } from '@nestjs/common';
import { ApiSchema } from '@nestjs/swagger';
import { isUUID } from 'class-validator';
import { MAX, NIL } from 'uuid';
import type { Identified } from '../database/database';
import * as In from '../http/request-fields';
import * as Out from '../http/response-fields';
import { Returns } from '../http/routes';

/** The last row seen: its sort value (a price, or a time in milliseconds), then its id. */
export interface Cursor {
  rank: number;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function readCursor(given: unknown): Cursor {
  const text = typeof given === 'string' ? given : '';
  const [, rank, id] = /^(-?\d{1,14}(?:\.\d+)?)_(.+)$/.exec(text) ?? [];
  if (!id || !isUUID(id, 'loose')) throw new Refusal('INVALID_CURSOR');
  return { rank: Number(rank), id };
}

/** Extend it for a list whose cursor is the id of its last item. */
export class PageLimit {
  @In.WholeNumber(PAGE_SIZE, { optional: true }) limit: number = PAGE_SIZE.default;
}

export class PageQuery extends PageLimit {
  @In.Field(readCursor, { type: String }, { optional: true }) cursor?: Cursor;
}

/** Values for `id < $a ORDER BY id DESC LIMIT $b`: a list with the newest first. */
export function newestFirst({ cursor, limit }: PageQuery): [beforeId: string, rowCount: number] {
  return [cursor?.id ?? MAX, limit + 1];
}

/** Values for `id > $a ORDER BY id LIMIT $b`: a list with the oldest first. */
export function oldestFirst({ cursor, limit }: PageQuery): [afterId: string, rowCount: number] {
  return [cursor?.id ?? NIL, limit + 1];
}

/** Values for `(moment, id) > ($a, $b) ORDER BY moment, id LIMIT $c`. */
export function soonestFirst({
  cursor,
  limit,
}: PageQuery): [after: Date, afterId: string, rowCount: number] {
  return [new Date(cursor?.rank ?? 0), cursor?.id ?? NIL, limit + 1];
}

/** SQL over `$2` and `$3`, and their values. What waits comes oldest first, the rest newest first. */
export function queueOrder(query: PageQuery, isWaiting: boolean): [sql: string, values: unknown[]] {
  return isWaiting
    ? ['id > $2 ORDER BY id LIMIT $3', oldestFirst(query)]
    : ['id < $2 ORDER BY id DESC LIMIT $3', newestFirst(query)];
}

/** Lists are read with one row more than the limit, which shows that another page follows. */
function lastBeforeMore<Row>(rows: Row[], limit: number): Row | undefined {
  return rows.length > limit ? rows[limit - 1] : undefined;
}

export function pageById<Item extends Identified>(items: Item[], { limit }: PageLimit): Page<Item> {
  return { items: items.slice(0, limit), nextCursor: lastBeforeMore(items, limit)?.id ?? null };
}

export function pageOf<Row extends Identified, Item>(
  rows: Row[],
  { limit }: PageQuery,
  toItem: (row: Row) => Item,
  rankOf: (row: Row) => number = () => 0,
): Page<Item> {
  const last = lastBeforeMore(rows, limit);
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: last ? `${rankOf(last)}_${last.id}` : null,
  };
}

/** A page of a short list that is all in memory. */
export function pageWithin<Item extends Identified>(
  all: Item[],
  query: PageLimit & { cursor?: string },
): Page<Item> {
  return pageById(all.slice(all.findIndex(({ id }) => id === query.cursor) + 1), query);
}

const pageTypes = new Map<Type, Type>();

/** The response class of a list. Extend it to add fields beside the items. */
export function PageType<Item>(item: Type<Item>): Type<Page<Item>> {
  @ApiSchema({ name: `${item.name}Page` })
  class ItemPage {
    @Out.Nested(item, { list: true }) items!: Item[];
    @Out.Text({ nullable: true }) nextCursor!: string | null;
  }
  if (!pageTypes.has(item)) pageTypes.set(item, ItemPage);
  return pageTypes.get(item) as Type<Page<Item>>;
}

export const ReturnsPage = (item: Type): MethodDecorator => Returns(PageType(item));
