import type { Person } from './person';
import type { Rental } from './rental';
import { type Days, eachDay, overlap } from './time';
import { Tracked } from './world';

export interface CarTerms {
  dailyRate: number;
  deposit: number;
  pickupHour: number;
  returnHour: number;
  dailyKm: number | null;
  extraKmRate: number;
  instantBooking: boolean;
  verifiedOnly: boolean;
}

export const rentFor = ({ dailyRate }: CarTerms, { first, last }: Days): number =>
  (last - first + 1) * dailyRate * 100;

export class Car extends Tracked {
  isListed = true;
  isRemoved = false;
  readonly rentals: Rental[] = [];
  private readonly blocked = new Set<number>();

  constructor(
    readonly owner: Person,
    public terms: CarTerms,
  ) {
    super(owner.world);
  }

  facts(): unknown[] {
    return [this.isListed, this.terms.dailyRate];
  }

  isRented(days: Days = { first: -Infinity, last: Infinity }): boolean {
    return this.rentals.some((rental) => rental.isUnderWay && overlap(rental.days, days));
  }

  isFree(days: Days): boolean {
    return !this.isRented(days) && !eachDay(days).some((day) => this.blocked.has(day));
  }

  welcomes(renter: Person): boolean {
    const isBarred = renter === this.owner || (this.terms.verifiedOnly && !renter.isVerified);
    return this.isListed && !isBarred;
  }

  /** Only its owner can tell whether an overdue car will be back in time. */
  booksInstantlyFor(renter: Person): boolean {
    const isOverdue = this.rentals.some((rental) => rental.isOverdue);
    return this.terms.instantBooking && renter.hasLicence && !isOverdue;
  }

  turnDownRequestsFor(days: Days): void {
    for (const rental of this.rentals) if (rental.heldAskingFor(days) > 0) rental.turnDown();
  }

  block(days: Days): void {
    for (const day of eachDay(days)) this.blocked.add(day);
    this.turnDownRequestsFor(days);
  }

  unblock(days: Days): void {
    for (const day of eachDay(days)) this.blocked.delete(day);
  }

  remove(): void {
    for (const rental of this.rentals) rental.turnDown();
    this.isListed = false;
    this.isRemoved = true;
  }

  override onSuspension(person: Person): void {
    if (person === this.owner) this.isListed = false;
  }

  override onRevocation(person: Person): void {
    this.onSuspension(person);
  }

  override onDeletion(person: Person): void {
    if (person === this.owner) this.remove();
  }
}
