import { cancellationRefund } from '@intercity/domain/cancellation';
import { moneyReportableUntil } from '@intercity/domain/cases';
import { afterFee, feeOn, type Piastres, piastres } from '@intercity/domain/money';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { Hold } from './hold.entity';
import { FEES, heldOf, Ledger, spendableOf } from './ledger';
import type { Cause } from './movement';

export interface Payee {
  payeeId: string;
  /** Until then the payer can report a problem, so the earning is not paid out. */
  reportableUntil: Date;
}

export function payeeFor(payeeId: string, dealEndsAt: Date): Payee {
  return { payeeId, reportableUntil: moneyReportableUntil(dealEndsAt) };
}

interface Settlement extends Payee {
  /** The whole hold, if left out. */
  amount?: Piastres;
  /** For compensation, such as a claim on a deposit. */
  withoutFee?: boolean;
}

/** Money set aside for a booking, rental or job. Call these inside the command's transaction. */
@Injectable()
export class Holds {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly ledger: Ledger,
  ) {}

  /** Returns the hold's id. A short balance fails the transaction with INSUFFICIENT_BALANCE. */
  async place(payerId: string, amount: Piastres, cause: Cause, id = newId()): Promise<string> {
    await this.ledger.post(
      cause,
      [{ from: spendableOf(payerId), to: heldOf(payerId), amount }],
      [{ userId: payerId, type: 'hold', amount }],
      [{ id, payerId, amount }],
    );
    return id;
  }

  /** Gives part back, and leaves the hold open. */
  async reduce(holdId: string, amount: Piastres): Promise<void> {
    await this.giveBack(
      await this.change(holdId, 'amount = amount - $2', amount),
      amount,
      'release',
    );
  }

  /** Ends a hold that bought nothing: a declined or lapsed request, or a deposit. */
  async release(holdId: string): Promise<void> {
    const hold = await this.end(holdId);
    await this.giveBack(hold, hold.amount, 'release');
  }

  /** Pays the payee, and releases what is left. */
  async settle(holdId: string, settlement: Settlement): Promise<void> {
    const hold = await this.end(holdId);
    const paid = settlement.amount ?? hold.amount;
    await this.pay(hold, paid, settlement);
    await this.giveBack(hold, piastres(hold.amount - paid), 'release');
  }

  /** Refunds everything, or the late share when `lateTo` gets the rest. Returns the refund. */
  async cancel(holdId: string, lateTo?: Payee): Promise<Piastres> {
    const hold = await this.end(holdId);
    const refund = cancellationRefund(hold.amount, lateTo !== undefined);
    if (lateTo) await this.pay(hold, piastres(hold.amount - refund), lateTo);
    await this.giveBack(hold, refund, 'refund');
    return refund;
  }

  private end(holdId: string): Promise<Hold> {
    return this.change(holdId, '"endedAt" = $2', this.clock.now());
  }

  private async change(holdId: string, assignment: string, value: unknown): Promise<Hold> {
    const hold = await this.db.row<Hold>(
      `UPDATE holds SET ${assignment} WHERE id = $1 AND "endedAt" IS NULL RETURNING *`,
      [holdId, value],
    );
    if (!hold) throw new Error(`Hold ${holdId} has already ended`);
    return hold;
  }

  private async giveBack(hold: Hold, amount: Piastres, type: 'release' | 'refund'): Promise<void> {
    if (amount === 0) return;
    await this.ledger.post(
      hold,
      [{ from: heldOf(hold.payerId), to: spendableOf(hold.payerId), amount }],
      [{ userId: hold.payerId, type, amount }],
    );
  }

  private pay(hold: Hold, amount: Piastres, settlement: Settlement): Promise<void> {
    const { payeeId, reportableUntil, withoutFee } = settlement;
    const [earning, fee] = withoutFee ? [amount, piastres(0)] : [afterFee(amount), feeOn(amount)];
    return this.ledger.post(
      hold,
      [
        { from: heldOf(hold.payerId), to: spendableOf(payeeId), amount: earning },
        { from: heldOf(hold.payerId), to: FEES, amount: fee },
      ],
      [
        { userId: hold.payerId, type: 'payment', amount },
        { userId: payeeId, type: 'fee', amount: fee },
        { userId: payeeId, type: 'earning', amount: earning, reportableUntil },
      ],
    );
  }
}
