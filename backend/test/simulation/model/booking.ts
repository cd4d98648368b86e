import { ANSWER_TIME, Deal, FREE_CANCELLATION_LEAD } from './deal';
import type { Person } from './person';
import type { Part } from './route';
import type { Trip } from './trip';
import { arrivalOf, priceOf } from './trip-terms';

interface Invitation {
  token: string;
  companion?: Person;
}

export class Booking extends Deal {
  readonly kind = 'booking';
  status: 'pending' | 'accepted' | 'declined' | 'cancelled' | 'completed' = 'pending';
  invitations: Invitation[] = [];
  readonly seatPrice: number;
  private readonly madeAt: number;
  private havePlansChanged = false;

  constructor(
    readonly trip: Trip,
    booker: Person,
    readonly part: Part,
    public seats: number,
  ) {
    super(booker);
    this.madeAt = this.world.now;
    this.seatPrice = priceOf(trip.terms, part);
    booker.hold(seats * this.heldForSeat);
    trip.bookings.push(this);
    if (trip.terms.autoAccept) this.accept();
  }

  override get payers(): Person[] {
    return [this.customer, ...this.invitations.flatMap(({ companion }) => companion ?? [])];
  }

  get heldForSeat(): number {
    return this.seatPrice * 100;
  }

  get isLive(): boolean {
    return this.status === 'pending' || this.status === 'accepted';
  }

  /** Still to be ridden, counting any deadline that the sweep has not reached. */
  get isComing(): boolean {
    return this.isLive && !this.hasLapsed && this.trip.isComing;
  }

  get mayCancel(): boolean {
    return this.isLive && !(this.trip.stage === 'started' && this.world.now >= this.boardsAt);
  }

  get refundToBooker(): number {
    return (this.heldForSeat - this.chargeForCancelling) * this.seatsPaidBy(this.customer);
  }

  facts(): unknown[] {
    return [this.status, this.seats, this.seats * this.heldForSeat];
  }

  seatsTakenOn(leg: number): number {
    const isAboard = this.status === 'accepted' && this.part.from <= leg && leg < this.part.to;
    return isAboard ? this.seats : 0;
  }

  accept(): void {
    this.status = 'accepted';
    this.provider = this.trip.driver;
    this.trip.declineUnfitting();
  }

  seat(companion: Person, invitation: Invitation): void {
    invitation.companion = companion;
    companion.hold(this.heldForSeat);
    this.customer.release(this.heldForSeat);
  }

  cancel(): void {
    if (this.chargeForCancelling > 0) this.world.reach('a booking was cancelled late');
    this.end('cancelled', this.chargeForCancelling);
  }

  end(status: Booking['status'], chargeForSeat = 0): void {
    if (chargeForSeat > 0 && this.payers.length > 1) this.world.reach('a companion paid a driver');
    for (const payer of this.payers) {
      const seats = this.seatsPaidBy(payer);
      payer.release(seats * this.heldForSeat);
      this.pay(payer, seats * chargeForSeat, { from: arrivalOf(this.trip.terms) });
    }
    this.status = status;
    this.endedAt = this.world.now;
  }

  /** A later departure must not bring a lapsed request back. */
  beforePlansChange(): void {
    this.onSweep();
    this.havePlansChanged = true;
  }

  override moments(): number[] {
    if (!this.isLive) return [this.reportableUntil('money')];
    const own = this.status === 'pending' ? this.answerBy : this.boardsAt - FREE_CANCELLATION_LEAD;
    return [own, this.boardsAt, ...this.trip.moments()];
  }

  override onSweep(): void {
    if (this.hasLapsed) this.end('declined');
  }

  override onSuspension(person: Person): void {
    if (!this.mayCancel || !this.payers.includes(person)) return;
    if (person === this.customer) return this.end('cancelled');
    this.world.reach('a suspended companion lost their seat');
    this.invitations = this.invitations.filter(({ companion }) => companion !== person);
    this.seats -= 1;
    person.release(this.heldForSeat);
  }

  override onRevocation(person: Person): void {
    const { verifiedOnly, womenOnly } = this.trip.terms;
    if ((verifiedOnly || womenOnly) && !person.isVerified) this.onSuspension(person);
  }

  override blocksDeletionOf(person: Person): boolean {
    return this.isLive && this.payers.includes(person);
  }

  private get boardsAt(): number {
    return this.trip.terms.departAt + this.trip.terms.route.timeTo(this.part.from);
  }

  private get answerBy(): number {
    return Math.min(this.madeAt + ANSWER_TIME, this.boardsAt);
  }

  private get hasLapsed(): boolean {
    return this.status === 'pending' && this.world.now >= this.answerBy;
  }

  private get chargeForCancelling(): number {
    const isFree = this.status === 'pending' || this.havePlansChanged || this.trip.isDriverLate;
    return !isFree && this.isLateFor(this.boardsAt) ? this.heldForSeat / 2 : 0;
  }

  private seatsPaidBy(payer: Person): number {
    return payer === this.customer ? this.seats - (this.payers.length - 1) : 1;
  }
}
