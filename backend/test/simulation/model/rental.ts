import { type Car, type CarTerms, rentFor } from './car';
import { CLAIM_TIME, type ClaimChoices, type ClaimSums, sumsOfClaim } from './claim';
import { ANSWER_TIME, Deal, FREE_CANCELLATION_LEAD } from './deal';
import type { Person } from './person';
import { Strike } from './strike';
import { type Days, eachDay, HOUR, MINUTE, momentOn, overlap } from './time';

const SILENCE = 24 * HOUR;

interface Inspection {
  id: string;
  by: Person;
  odometer: number;
  /** When the car changed hands, which a correction does not move. */
  firstAt: number;
  answerBy: number;
  isDisputed: boolean;
}

export class Rental extends Deal {
  readonly kind = 'rental';
  status: 'requested' | 'confirmed' | 'declined' | 'active' | 'returned' | 'cancelled' =
    'requested';
  readonly terms: CarTerms;
  readonly pickupAt: number;
  readonly answerBy: number;
  extension?: { id: string; days: Days; answerBy: number };
  inspections: { handover?: Inspection; return?: Inspection } = {};
  claim?: ClaimSums & { answerBy: number };
  /** From the return until the deposit and any claim are settled. */
  isSettling = false;
  /** Why it is before an operator. */
  readonly disputes = new Set<string>();

  constructor(
    readonly car: Car,
    renter: Person,
    public days: Days,
  ) {
    super(renter);
    this.terms = car.terms;
    this.pickupAt = momentOn(days.first, car.terms.pickupHour);
    this.answerBy = Math.min(this.world.now + ANSWER_TIME, this.pickupAt);
    renter.hold(this.rent + this.deposit);
    car.rentals.push(this);
    if (car.booksInstantlyFor(renter)) this.confirm();
  }

  get sides(): Person[] {
    return [this.customer, this.car.owner];
  }

  get rent(): number {
    return rentFor(this.terms, this.days);
  }

  get deposit(): number {
    return this.terms.deposit * 100;
  }

  get handoverOpensAt(): number {
    return this.pickupAt - 12 * HOUR;
  }

  get noShowFrom(): number {
    return this.pickupAt + 30 * MINUTE;
  }

  get returnAt(): number {
    return momentOn(this.days.last, this.terms.returnHour);
  }

  get isUnderWay(): boolean {
    return this.status === 'confirmed' || this.status === 'active';
  }

  get awaitsHandover(): boolean {
    return this.status === 'confirmed' && !this.inspections.handover;
  }

  get isOverdue(): boolean {
    return this.status === 'active' && !this.inspection && this.world.now >= this.graceEndsAt;
  }

  get stage(): 'handover' | 'return' {
    return this.status === 'active' ? 'return' : 'handover';
  }

  /** The record that waits for the other side. */
  get inspection(): Inspection | undefined {
    return this.isUnderWay ? this.inspections[this.stage] : undefined;
  }

  /** Silence has decided its next step, whether or not the sweep has come. */
  get isDue(): boolean {
    return this.world.now >= this.dueAt;
  }

  facts(): unknown[] {
    const { status, days, rent, extension, isSettling, disputes } = this;
    return [status, days.first, days.last, rent, !!extension, isSettling, disputes.size > 0];
  }

  /** What its request or extension holds, if that asks for any of these days. */
  heldAskingFor(days: Days): number {
    if (this.status === 'requested') return overlap(this.days, days) ? this.rent + this.deposit : 0;
    const asked = this.extension?.days;
    return asked && overlap(asked, days) ? rentFor(this.terms, asked) : 0;
  }

  confirm(): void {
    this.status = 'confirmed';
    this.provider = this.car.owner;
    this.car.turnDownRequestsFor(this.days);
  }

  /** Ends the request or extension that waits for the owner, if one does. */
  turnDown(): void {
    if (this.extension) this.customer.release(rentFor(this.terms, this.extension.days));
    this.extension = undefined;
    if (this.status === 'requested') this.end('declined');
  }

  askToExtend(id: string, days: Days): void {
    this.extension = { id, days, answerBy: this.world.now + ANSWER_TIME };
    this.customer.hold(rentFor(this.terms, days));
  }

  extend(added: Days): void {
    this.days = { ...this.days, last: added.last };
    this.extension = undefined;
    this.car.turnDownRequestsFor(added);
    if (this.status === 'active') this.disputes.clear();
  }

  chargeForCancellingBy(person: Person): number {
    const isBinding = person === this.customer && this.status === 'confirmed';
    return isBinding && this.isLateFor(this.pickupAt) ? this.rent / 2 : 0;
  }

  cancel(charge: number, atFault?: Person): void {
    if (charge > 0) this.world.reach('a rental was cancelled late');
    this.end('cancelled', charge);
    if (atFault === this.car.owner) Strike.record(atFault, this, true);
  }

  inspect(id: string, by: Person, odometer: number): void {
    const { now } = this.world;
    const times = { firstAt: this.inspection?.firstAt ?? now, answerBy: now + SILENCE };
    this.inspections[this.stage] = { id, by, odometer, ...times, isDisputed: false };
    if (this.stage === 'return') this.turnDown();
  }

  changeHands(): void {
    if (this.status === 'active') this.end('returned', this.rent);
    else this.status = 'active';
    this.disputes.clear();
  }

  sumsOf(choices: ClaimChoices): ClaimSums {
    const { handover, return: back } = this.inspections;
    const use = {
      days: eachDay(this.days).length,
      km: handover && back ? back.odometer - handover.odometer : 0,
      timeBeyondGrace: (back?.firstAt ?? this.endedAt) - this.graceEndsAt,
    };
    return sumsOfClaim(this.terms, use, choices);
  }

  /** Compensation carries no fee. */
  settle(compensation: number): void {
    if (compensation > this.deposit) this.world.reach('a claim went beyond the deposit');
    this.customer.release(this.deposit);
    this.pay(this.customer, compensation, { feePercent: 0 });
    this.isSettling = false;
    this.disputes.clear();
  }

  override moments(): number[] {
    if (!this.isUnderWay) return [this.dueAt, this.reportableUntil('money')];
    const { dueAt, extension, pickupAt, handoverOpensAt, noShowFrom, graceEndsAt } = this;
    const aroundPickup = [pickupAt - FREE_CANCELLATION_LEAD, handoverOpensAt, noShowFrom];
    return [dueAt, extension?.answerBy ?? Infinity, ...aroundPickup, graceEndsAt];
  }

  override onSweep(): void {
    if (this.extension && this.world.now >= this.extension.answerBy) this.turnDown();
    if (!this.isDue) return;
    this.world.reach(`silence moved on a rental that was ${this.status}`);
    if (this.status === 'requested') this.turnDown();
    else if (this.status === 'active' && this.inspection) this.changeHands();
    else if (this.isSettling && !this.claim) this.settle(0);
    else this.disputes.add('silence');
  }

  override onSuspension(person: Person): void {
    if (!this.sides.includes(person)) return;
    const isComing = this.status === 'requested' || this.awaitsHandover;
    if (isComing && this.disputes.size === 0) this.cancel(0);
    else this.turnDown();
  }

  override onRevocation(person: Person): void {
    if (person === this.car.owner || !person.isVerified) this.onSuspension(person);
  }

  override blocksDeletionOf(person: Person): boolean {
    const isOpen = this.status === 'requested' || this.isUnderWay || this.isSettling;
    return isOpen && this.sides.includes(person);
  }

  private get graceEndsAt(): number {
    return this.returnAt + 2 * HOUR;
  }

  private get dueAt(): number {
    const { status, inspection, disputes } = this;
    if (status === 'active' && inspection && !disputes.has('return')) return inspection.answerBy;
    if (disputes.size > 0) return Infinity;
    if (status === 'requested') return this.answerBy;
    if (status === 'confirmed') return this.pickupAt + SILENCE;
    if (status === 'active') return this.returnAt + SILENCE;
    return this.isSettling ? (this.claim?.answerBy ?? this.endedAt + CLAIM_TIME) : Infinity;
  }

  private end(status: 'declined' | 'cancelled' | 'returned', charge = 0): void {
    this.status = status;
    this.endedAt = this.world.now;
    this.isSettling = status === 'returned';
    this.disputes.clear();
    this.turnDown();
    this.customer.release(this.rent + (this.isSettling ? 0 : this.deposit));
    this.pay(this.customer, charge);
  }
}
