import type { Person } from './person';
import { DAY, HOUR } from './time';
import { Tracked } from './world';

export const ANSWER_TIME = 12 * HOUR;
export const FREE_CANCELLATION_LEAD = 24 * HOUR;
export const REPORT_TIME = 48 * HOUR;
const CONDUCT_REPORT_TIME = 30 * DAY;

/** A booking, rental or service job: money held from a customer, and paid to a provider. */
export abstract class Deal extends Tracked {
  abstract readonly kind: 'booking' | 'rental' | 'service_request';
  /** Set once both sides have agreed. */
  provider?: Person;
  protected endedAt = Infinity;
  private withheldUntil?: number;
  private readonly paidBy = new Map<Person, number>();

  constructor(readonly customer: Person) {
    super(customer.world);
  }

  get payers(): Person[] {
    return [this.customer];
  }

  reportableUntil(about: 'money' | 'conduct'): number {
    const money = this.withheldUntil ?? this.endedAt + REPORT_TIME;
    return about === 'money' ? money : Math.max(money, this.endedAt + CONDUCT_REPORT_TIME);
  }

  onReport(): void {}

  refundableTo(payer: Person): number {
    return payer.isDeleted ? 0 : (this.paidBy.get(payer) ?? 0);
  }

  /** An operator's refund comes from the payee's balance as far as it goes, then from the fees. */
  refund(payer: Person, amount: number): void {
    const payee = this.provider!;
    const fromPayee = Math.min(amount, payee.balance);
    if (fromPayee < amount) this.world.reach('a refund drew on the fee account');
    payee.balance -= fromPayee;
    this.world.books.fees -= amount - fromPayee;
    payer.balance += amount;
    this.countPayment(payer, -amount);
  }

  protected isLateFor(startsAt: number): boolean {
    return startsAt - this.world.now < FREE_CANCELLATION_LEAD;
  }

  /** Pays from the payer's balance, so release their hold first. */
  protected pay(payer: Person, amount: number, { feePercent = 10, from = this.world.now } = {}) {
    if (amount === 0) return;
    const payee = this.provider!;
    const fee = Math.floor((amount * feePercent) / 100);
    payer.balance -= amount;
    payee.balance += amount - fee;
    this.world.books.fees += fee;
    this.withheldUntil = from + REPORT_TIME;
    payee.earnings.push({ amount: amount - fee, reportableUntil: this.withheldUntil });
    this.countPayment(payer, amount);
  }

  private countPayment(payer: Person, amount: number): void {
    this.paidBy.set(payer, (this.paidBy.get(payer) ?? 0) + amount);
  }
}
