import type { Person } from './person';
import { Tracked } from './world';

export class Vehicle extends Tracked {
  constructor(
    readonly owner: Person,
    /** With the driver's. */
    readonly seats: number,
  ) {
    super(owner.world);
  }

  facts(): unknown[] {
    return this.owner.isDeleted ? [] : [this.seats];
  }
}

export const vehiclesOf = (person: Person): Vehicle[] =>
  person.world.all(Vehicle).filter(({ owner }) => owner === person);
