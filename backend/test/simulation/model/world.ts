import type { Person } from './person';
import { dayOf } from './time';

export type Kind<Thing> = abstract new (...args: never[]) => Thing;
export type Gateway = 'local' | 'transfer';

export const sum = (numbers: number[]): number => numbers.reduce((total, next) => total + next, 0);

/** Something that the model and the product both keep, under the product's id. */
export abstract class Tracked {
  id = '';
  /** Unlike the id, it is the same in a replay. */
  label = '';

  constructor(readonly world: World) {}

  /** What the product must have stored, in the order of `STORED_FACTS`. Empty once erased. */
  abstract facts(): unknown[];

  /** When the rules that apply to it change. */
  moments(): number[] {
    return [];
  }

  onSweep(): void {}
  onSuspension(_person: Person): void {}
  onRevocation(_person: Person): void {}
  onDeletion(_person: Person): void {}

  blocksDeletionOf(_person: Person): boolean {
    return false;
  }
}

/** What the product should hold by now. Amounts are piastres; prices and rates are whole pounds. */
export class World {
  readonly records: Tracked[] = [];
  readonly books = { moneyIn: 0, moneyOut: 0, fees: 0 };

  constructor(
    public now: number,
    readonly gateway: Gateway,
    /** Counts a rare situation, so that a run can show that it got there. */
    readonly reach: (situation: string) => void,
  ) {}

  get today(): number {
    return dayOf(this.now);
  }

  add<Thing extends Tracked>(record: Thing, id = ''): Thing {
    const label = `${record.constructor.name} ${this.records.push(record)}`;
    return Object.assign(record, { id, label });
  }

  all<Thing extends Tracked>(kind: Kind<Thing>): Thing[] {
    return this.records.filter((record): record is Thing => record instanceof kind);
  }

  sweep(): void {
    for (const record of this.records) record.onSweep();
  }
}
