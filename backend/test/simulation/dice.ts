/** Turns one step's random numbers into choices. The same numbers give the same choices. */
export class Dice {
  private used = 0;

  constructor(private readonly rolls: number[]) {}

  between(min: number, max: number): number {
    return min + (this.rolls[this.used++ % this.rolls.length]! % (max - min + 1));
  }

  percent(chance: number): boolean {
    return this.between(0, 99) < chance;
  }

  /** The list must not be empty. */
  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)]!;
  }

  /** From 1 to `limit`, often the limit itself, and now and then one more. */
  upTo(limit: number): number {
    const within = this.between(1, Math.max(1, limit));
    return this.pick([within, within, within, limit, limit, limit + 1]);
  }
}
