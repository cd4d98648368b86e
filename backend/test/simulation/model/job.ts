import { Deal, FREE_CANCELLATION_LEAD, REPORT_TIME } from './deal';
import type { Person } from './person';
import { openReportsOn } from './report';
import { HOUR, momentOn } from './time';
import { Tracked } from './world';

export class Offer extends Tracked {
  status: 'sent' | 'accepted' | 'rejected' = 'sent';

  constructor(
    readonly job: Job,
    readonly driver: Person,
    readonly price: number,
  ) {
    super(job.world);
    job.offers.push(this);
  }

  facts(): unknown[] {
    return [this.status, this.price];
  }

  reject(): void {
    if (this.status === 'sent') this.status = 'rejected';
  }

  override moments(): number[] {
    return this.job.moments();
  }

  override onSuspension(person: Person): void {
    if (person === this.driver) this.reject();
  }

  override onRevocation(person: Person): void {
    this.onSuspension(person);
  }

  override onDeletion(person: Person): void {
    this.onSuspension(person);
  }
}

/** A service request, which becomes a job once an offer is accepted. */
export class Job extends Deal {
  readonly kind = 'service_request';
  status: 'open' | 'accepted' | 'done' | 'cancelled' = 'open';
  readonly offers: Offer[] = [];
  readonly startsAt: number;
  amount = 0;
  deliveredAt?: number;
  private readonly dateEndsAt: number;

  constructor(requester: Person, day: number) {
    super(requester);
    this.startsAt = momentOn(day);
    this.dateEndsAt = momentOn(day + 1);
  }

  get takesOffers(): boolean {
    return this.status === 'open' && !this.isDue;
  }

  get isActive(): boolean {
    return this.status === 'accepted' && !this.isDue;
  }

  facts(): unknown[] {
    return [this.status];
  }

  accept(offer: Offer): void {
    offer.status = this.status = 'accepted';
    this.provider = offer.driver;
    this.amount = offer.price * 100;
    this.customer.hold(this.amount);
    for (const other of this.offers) other.reject();
  }

  chargeForCancellingBy(person: Person): number {
    return person === this.customer && this.isLateFor(this.startsAt) ? this.amount / 2 : 0;
  }

  end(status: 'done' | 'cancelled', charge = 0): void {
    if (status === 'cancelled' && charge > 0) this.world.reach('a job was cancelled late');
    this.status = status;
    this.endedAt = this.world.now;
    this.customer.release(this.amount);
    this.pay(this.customer, charge);
    for (const offer of this.offers) offer.reject();
  }

  override refundableTo(payer: Person): number {
    if (this.status !== 'accepted') return super.refundableTo(payer);
    return this.isActive || this.deliveredAt ? this.amount : 0;
  }

  /** While the money is held, a refund ends the job, and the driver is paid the rest. */
  override refund(payer: Person, amount: number): void {
    this.onSweep();
    if (!this.isActive) return super.refund(payer, amount);
    this.world.reach('an operator split the hold of a job');
    this.end(amount < this.amount ? 'done' : 'cancelled', this.amount - amount);
  }

  override moments(): number[] {
    if (this.endedAt < Infinity) return [this.reportableUntil('money')];
    return [this.startsAt - FREE_CANCELLATION_LEAD, this.startsAt, this.dueAt];
  }

  /** A report that comes after the deadline cannot put it off. */
  override onReport(): void {
    this.onSweep();
  }

  override onSweep(): void {
    if (!this.isDue) return;
    if (this.provider) this.world.reach(`silence ${this.deliveredAt ? 'paid' : 'refunded'} a job`);
    if (this.deliveredAt) this.end('done', this.amount);
    else this.end('cancelled');
  }

  override onSuspension(person: Person): void {
    if (this.involves(person) && !this.deliveredAt) this.end('cancelled');
  }

  override onDeletion(person: Person): void {
    this.onSuspension(person);
  }

  override onRevocation(person: Person): void {
    if (person === this.provider) this.onSuspension(person);
  }

  override blocksDeletionOf(person: Person): boolean {
    return this.status === 'accepted' && this.involves(person);
  }

  private involves(person: Person): boolean {
    return this.endedAt === Infinity && (person === this.customer || person === this.provider);
  }

  private get dueAt(): number {
    if (this.status === 'open') return this.dateEndsAt;
    if (this.status !== 'accepted') return Infinity;
    return this.deliveredAt ? this.deliveredAt + REPORT_TIME : this.dateEndsAt + 72 * HOUR;
  }

  private get isDue(): boolean {
    return this.world.now >= this.dueAt && openReportsOn(this).length === 0;
  }
}
