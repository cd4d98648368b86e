import type { Booking } from './booking';
import type { Person } from './person';
import type { Part } from './route';
import { Strike } from './strike';
import { dayOf, HOUR, MINUTE, momentOn } from './time';
import { arrivalOf, clash, keepsPromises, type TripTerms } from './trip-terms';
import { sum, Tracked } from './world';

export class Trip extends Tracked {
  stage: 'waiting' | 'started' | 'completed' | 'cancelled' = 'waiting';
  readonly bookings: Booking[] = [];
  private startedAt = Infinity;

  constructor(
    readonly driver: Person,
    public terms: TripTerms,
    /** Every trip of its weekly repeat, if it has one. */
    private readonly series: Trip[],
  ) {
    super(driver.world);
  }

  get hasEnded(): boolean {
    return this.stage === 'completed' || this.stage === 'cancelled';
  }

  /** Neither started, nor left so long that it counts as cancelled. */
  get isComing(): boolean {
    return this.stage === 'waiting' && this.world.now < this.closesAt;
  }

  get mayStart(): boolean {
    return this.isComing && this.world.now >= this.startOpensAt;
  }

  get mayCancel(): boolean {
    return this.stage === 'waiting' || (this.stage === 'started' && this.world.now < this.closesAt);
  }

  get isDriverLate(): boolean {
    return Math.min(this.startedAt, this.world.now) >= this.lateFrom;
  }

  get live(): Booking[] {
    return this.bookings.filter((booking) => booking.isLive);
  }

  get takenOnLeg(): number[] {
    return this.terms.route.legKm.map((_, leg) =>
      sum(this.bookings.map((booking) => booking.seatsTakenOn(leg))),
    );
  }

  facts(): unknown[] {
    if (this.hasEnded) return [this.stage];
    const left = this.takenOnLeg.map((taken) => this.terms.seatsTotal - taken);
    const onSale = left.some((seats) => seats > 0) ? 'open' : 'full';
    return [this.stage === 'waiting' ? onSale : this.stage, left, arrivalOf(this.terms)];
  }

  seatsLeftOn({ from, to }: Part): number {
    return this.terms.seatsTotal - Math.max(...this.takenOnLeg.slice(from, to));
  }

  welcomes(rider: Person): boolean {
    const { verifiedOnly, womenOnly } = this.terms;
    const isBarred = (verifiedOnly && !rider.isVerified) || (womenOnly && !rider.isVerifiedWoman);
    const isAboard =
      rider === this.driver || this.live.some(({ payers }) => payers.includes(rider));
    return !isAboard && !isBarred;
  }

  mayBecome(after: TripTerms): boolean {
    return (
      this.isComing &&
      mayOffer(this.driver, [after], this) &&
      after.seatsTotal >= Math.max(...this.takenOnLeg) &&
      (this.live.length === 0 || keepsPromises(this.terms, after))
    );
  }

  become(after: TripTerms): void {
    if (after.departAt !== this.terms.departAt || after.vehicle !== this.terms.vehicle) {
      for (const booking of this.live) booking.beforePlansChange();
    }
    this.terms = after;
    this.declineUnfitting();
  }

  declineUnfitting(): void {
    for (const booking of this.live) {
      if (booking.status === 'pending' && booking.seats > this.seatsLeftOn(booking.part)) {
        this.world.reach('a seat request no longer fitted');
        booking.end('declined');
      }
    }
  }

  start(): void {
    this.stage = 'started';
    this.startedAt = this.world.now;
    for (const booking of this.live) if (booking.status === 'pending') booking.end('declined');
  }

  complete(): void {
    const { route, sharedCost } = this.terms;
    const withDriver = this.takenOnLeg.map((taken) => taken + 1);
    for (const booking of this.live) {
      const share = sharedCost ? route.shareOf(sharedCost, booking.part, withDriver) : Infinity;
      if (share < booking.seatPrice) this.world.reach('a shared cost lowered a fare');
      booking.end('completed', Math.min(share, booking.seatPrice) * 100);
    }
    this.stage = 'completed';
  }

  /** One strike for each trip that strands someone, or a single one when none does. */
  cancel(withRestOfSeries = false): void {
    const rest = this.series.filter(
      ({ stage, terms }) => stage === 'waiting' && terms.departAt > this.terms.departAt,
    );
    const trips = withRestOfSeries ? [this, ...rest] : [this];
    const stranding = trips.filter((trip) => sum(trip.takenOnLeg) > 0);
    for (const trip of stranding) Strike.record(this.driver, trip, true);
    if (stranding.length === 0) Strike.record(this.driver, this, false);
    for (const trip of trips) trip.callOff();
  }

  override moments(): number[] {
    if (this.hasEnded) return [];
    return [
      this.startOpensAt,
      this.onTheRoadFrom,
      this.terms.departAt,
      this.lateFrom,
      this.closesAt,
    ];
  }

  override onSweep(): void {
    if (this.hasEnded || this.world.now < this.closesAt) return;
    this.world.reach(`a ${this.stage} trip ran out of time`);
    for (const booking of this.live) booking.onSweep();
    if (this.stage === 'started') this.complete();
    else this.cancel();
  }

  override onSuspension(person: Person): void {
    const isOnTheRoad = this.stage === 'started' && this.world.now >= this.onTheRoadFrom;
    if (person === this.driver && !this.hasEnded && !isOnTheRoad) this.callOff();
  }

  override onRevocation(person: Person): void {
    this.onSuspension(person);
  }

  override blocksDeletionOf(person: Person): boolean {
    return person === this.driver && !this.hasEnded;
  }

  private get startOpensAt(): number {
    return momentOn(dayOf(this.terms.departAt) - 1);
  }

  private get onTheRoadFrom(): number {
    return this.terms.departAt - 2 * HOUR;
  }

  private get lateFrom(): number {
    return this.terms.departAt + 30 * MINUTE;
  }

  private get closesAt(): number {
    const { stage, terms } = this;
    return stage === 'started' ? arrivalOf(terms) + 12 * HOUR : terms.departAt + 3 * HOUR;
  }

  private callOff(): void {
    for (const booking of this.live) booking.end('cancelled');
    this.stage = 'cancelled';
  }
}

/** What holds for new trips, and for an `edited` one on its new terms. */
export function mayOffer(driver: Person, offers: TripTerms[], edited?: Trip): boolean {
  const posted = driver.world
    .all(Trip)
    .filter((trip) => trip.driver === driver && !trip.hasEnded && trip !== edited);
  const all = [...offers, ...posted.map(({ terms }) => terms)];
  return offers.every(
    (offer) =>
      (offer.departAt === edited?.terms.departAt || offer.departAt >= driver.world.now + HOUR) &&
      offer.seatsTotal < offer.vehicle.seats &&
      (!offer.womenOnly || driver.isVerifiedWoman) &&
      !all.some((other) => other !== offer && clash(offer, other)),
  );
}
