import type { Person } from './person';
import { HOUR } from './time';
import { Tracked } from './world';

export type TopUpEnding = 'done' | 'failed' | 'cancelled';

export class TopUp extends Tracked {
  status: 'pending' | TopUpEnding = 'pending';
  private readonly expiresAt: number;

  constructor(
    readonly payer: Person,
    private readonly amount: number,
  ) {
    super(payer.world);
    this.expiresAt = this.world.gateway === 'local' ? this.world.now + HOUR : Infinity;
  }

  /** Counts an expiry that the sweep has not reached. */
  get statusByNow(): TopUp['status'] {
    const hasExpired = this.status === 'pending' && this.world.now >= this.expiresAt;
    return hasExpired ? 'cancelled' : this.status;
  }

  facts(): unknown[] {
    return [this.status, this.amount];
  }

  /** Only the first ending counts. */
  end(ending: TopUpEnding): void {
    if (this.status !== 'pending') return;
    this.status = ending;
    if (ending === 'done') this.payer.credit(this.amount);
  }

  override moments(): number[] {
    return this.status === 'pending' ? [this.expiresAt] : [];
  }

  override onSweep(): void {
    this.status = this.statusByNow;
  }

  override onDeletion(person: Person): void {
    if (person === this.payer) this.end('cancelled');
  }

  override blocksDeletionOf(person: Person): boolean {
    return person === this.payer && this.status === 'pending' && this.world.gateway === 'transfer';
  }
}
