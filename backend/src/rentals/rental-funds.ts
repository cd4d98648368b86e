import { type Piastres, piastres } from '@intercity/domain/money';
import { splitClaim } from '@intercity/domain/rental-money';
import type { Purpose } from '@intercity/domain/wallet';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Holds, type Payee, payeeFor } from '../wallet/holds';
import { WalletService } from '../wallet/wallet.service';
import type { Rental } from './rental.entity';

/** A rental's money, in the wallet's verbs. */
@Injectable()
export class RentalFunds {
  constructor(
    private readonly clock: Clock,
    private readonly holds: Holds,
    private readonly wallets: WalletService,
  ) {}

  hold(
    { id, renterId }: Pick<Rental, 'id' | 'renterId'>,
    amount: Piastres,
    purpose: Purpose,
  ): Promise<string> {
    return this.holds.place(renterId, amount, { purpose, refKind: 'rental', refId: id });
  }

  /** For a request that came to nothing. */
  async releaseAll(rental: Rental): Promise<void> {
    for (const holdId of rental.rentHoldIds) await this.holds.release(holdId);
    await this.releaseDeposit(rental);
  }

  async releaseExtension({ extension }: Rental): Promise<void> {
    if (extension) await this.holds.release(extension.id);
  }

  async releaseDeposit({ depositHoldId }: Rental): Promise<void> {
    if (depositHoldId) await this.holds.release(depositHoldId);
  }

  /** Returns what the owner was paid, before the fee. */
  async refund(rental: Rental, isLate: boolean): Promise<Piastres> {
    const lateTo = isLate ? await this.payeeOf(rental) : undefined;
    let refunded = 0;
    for (const holdId of rental.rentHoldIds) refunded += await this.holds.cancel(holdId, lateTo);
    await this.releaseDeposit(rental);
    return piastres(rental.amount - refunded);
  }

  async payRent(rental: Rental): Promise<void> {
    const payee = await this.payeeOf(rental);
    for (const holdId of rental.rentHoldIds) await this.holds.settle(holdId, payee);
  }

  /** Takes the deposit first and releases what is left of it. Refuses if the balance is short. */
  async payClaim(rental: Rental, amount: Piastres): Promise<void> {
    const payee = { ...(await this.payeeOf(rental)), withoutFee: true };
    const { fromDeposit, fromBalance } = splitClaim(rental, amount);
    if (rental.depositHoldId) {
      await this.holds.settle(rental.depositHoldId, { ...payee, amount: fromDeposit });
    }
    if (fromBalance > 0) {
      await this.holds.settle(await this.hold(rental, fromBalance, 'claim'), payee);
    }
  }

  /** As much of an award as the deposit and the renter's balance cover. */
  async collectableOf(rental: Rental, award: Piastres): Promise<Piastres> {
    await this.lockWallets(rental);
    const { balance } = await this.wallets.walletOf(rental.renterId);
    const { fromDeposit, fromBalance } = splitClaim(rental, award);
    return piastres(fromDeposit + Math.min(fromBalance, balance));
  }

  private async payeeOf(rental: Rental): Promise<Payee> {
    await this.lockWallets(rental);
    return payeeFor(rental.ownerId, this.clock.now());
  }

  private async lockWallets({ renterId, ownerId }: Rental): Promise<void> {
    await this.wallets.lock([renterId, ownerId]);
  }
}
