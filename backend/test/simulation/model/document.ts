import type { Person } from './person';
import { Tracked } from './world';

/** It moves no money, but an operator's verdict on it decides who may post, ride and rent. */
export class Document extends Tracked {
  status: 'pending' | 'approved' | 'rejected' | 'gone' = 'pending';

  constructor(
    readonly owner: Person,
    readonly type: string,
  ) {
    super(owner.world);
    for (const earlier of owner.world.all(Document)) {
      if (earlier.owner === owner && earlier.type === type) earlier.status = 'gone';
    }
  }

  facts(): unknown[] {
    return this.status === 'gone' ? [] : [this.status];
  }

  decide(verdict: 'approved' | 'rejected'): void {
    this.status = verdict;
    if (verdict === 'approved') this.owner.approved.add(this.type);
  }

  revoke(): void {
    this.status = 'rejected';
    this.owner.revoke(this.type);
  }

  override onDeletion(person: Person): void {
    if (person === this.owner) this.status = 'gone';
  }
}
