import type { Earning, Person } from './person';
import { Report } from './report';
import { sum, Tracked } from './world';

export class Withdrawal extends Tracked {
  status: 'requested' | 'paid' | 'rejected' = 'requested';
  private readonly earnedBefore: Earning[];
  private readonly leftInWallet: number;

  constructor(
    readonly owner: Person,
    private readonly amount: number,
    readonly isClosing = false,
  ) {
    super(owner.world);
    this.moveOut(amount);
    this.earnedBefore = [...owner.earnings];
    this.leftInWallet = owner.balance + owner.held;
  }

  get isPayable(): boolean {
    const reportable = this.earnedBefore
      .filter(({ reportableUntil }) => reportableUntil > this.world.now)
      .map(({ amount }) => amount);
    const isReported = this.world.all(Report).some((report) => report.isOpenAgainst(this.owner));
    if (this.isClosing && (this.owner.balance > 0 || !this.owner.isIdleBut(this))) return false;
    return this.status === 'requested' && !isReported && sum(reportable) <= this.leftInWallet;
  }

  facts(): unknown[] {
    return [this.status, this.amount];
  }

  decide(verdict: 'paid' | 'rejected'): void {
    this.status = verdict;
    if (verdict === 'rejected') this.moveOut(-this.amount);
    else if (this.isClosing) this.owner.deleteAccount();
  }

  override moments(): number[] {
    return this.status === 'requested' ? this.earnedBefore.map((one) => one.reportableUntil) : [];
  }

  override blocksDeletionOf(person: Person): boolean {
    return person === this.owner && this.status === 'requested';
  }

  private moveOut(amount: number): void {
    this.owner.balance -= amount;
    this.world.books.moneyOut += amount;
  }
}
