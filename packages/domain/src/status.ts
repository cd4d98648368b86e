import { Refusal } from './refusal';

/** For each status, those that may follow it. */
export type StatusTable<Status extends string> = Readonly<Record<Status, readonly Status[]>>;

export function statusesOf<Status extends string>(table: StatusTable<Status>): Status[] {
  return Object.keys(table) as Status[];
}

export function assertTransition<Status extends string>(
  table: StatusTable<Status>,
  from: Status,
  to: Status,
): void {
  if (!table[from].includes(to)) throw new Refusal('WRONG_STATUS', { status: from });
}
