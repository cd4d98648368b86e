import type { Deal } from './deal';
import type { Person } from './person';
import { Tracked } from './world';

export class Report extends Tracked {
  isOpen = true;
  readonly filedAt: number;

  constructor(
    readonly deal: Deal,
    readonly reporter: Person,
  ) {
    super(deal.world);
    this.filedAt = deal.world.now;
    deal.onReport();
  }

  facts(): unknown[] {
    return [this.isOpen];
  }

  isOpenAgainst(person: Person): boolean {
    const { provider, customer } = this.deal;
    return this.isOpen && person === (this.reporter === provider ? customer : provider);
  }

  override blocksDeletionOf(person: Person): boolean {
    return this.isOpenAgainst(person);
  }
}

export const openReportsOn = (deal: Deal): Report[] =>
  deal.world.all(Report).filter((report) => report.deal === deal && report.isOpen);
