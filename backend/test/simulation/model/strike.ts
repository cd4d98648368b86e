import type { Person } from './person';
import { DAY } from './time';
import { Tracked } from './world';

export class Strike extends Tracked {
  isWaived = false;
  readonly at: number;

  constructor(
    readonly person: Person,
    readonly subject: Tracked,
    readonly hasStranded: boolean,
  ) {
    super(person.world);
    this.at = person.world.now;
  }

  /** No answer carries a strike's id, so it goes by that of the trip or rental. */
  static record(person: Person, subject: Tracked, hasStranded: boolean): void {
    person.world.add(new Strike(person, subject, hasStranded), `strike for ${subject.id}`);
  }

  facts(): unknown[] {
    return [this.hasStranded, this.isWaived];
  }
}

/** Three strikes that stranded people within 90 days pause posting for 14 days. */
export function isPaused(person: Person): boolean {
  const times = person.world
    .all(Strike)
    .filter((strike) => strike.person === person && strike.hasStranded && !strike.isWaived)
    .map(({ at }) => at);
  return times
    .slice(2)
    .some(
      (third, index) => third - times[index]! <= 90 * DAY && person.world.now < third + 14 * DAY,
    );
}
