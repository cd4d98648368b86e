import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { Piastres } from '@intercity/domain/money';
import { TOP_UP_STATUSES, type TopUpStatus } from '@intercity/domain/top-ups';
import { type Settings, TOP_UP_GATEWAYS, type TransferAccount } from '../config/settings';
import * as Out from '../http/response-fields';
import { Account } from '../users/users.responses';
import type { TopUp } from './top-up.entity';

class TransferAccountView implements TransferAccount {
  @Out.Text({ nullable: true }) holder!: string | null;
  @Out.Text({ nullable: true }) bank!: string | null;
  @Out.Text({ nullable: true }) iban!: string | null;
  @Out.Text({ nullable: true }) mobileWallet!: string | null;
}

export class TopUpView {
  @Out.Id() id!: string;
  @Out.Id() userId!: string;
  @Out.Piastres() amount!: Piastres;
  @Out.Choice(TOP_UP_STATUSES) status!: TopUpStatus;
  @Out.Choice(TOP_UP_GATEWAYS) gateway!: Settings['topUpGateway'];
  @Out.Text({ description: 'The payer writes it in the note of a transfer.' }) reference!: string;
  @Out.Nested(TransferAccountView, { nullable: true, description: 'While a transfer is awaited.' })
  transferTo!: TransferAccountView | null;
  @Out.Text({ nullable: true }) reason!: string | null;
  @Out.Instant() createdAt!: Instant;
}

export class TransferView extends TopUpView {
  @Out.Nested(Account) user!: Account;
}

export function toTopUpView(topUp: TopUp, companyAccount?: TransferAccount): TopUpView {
  const { id, userId, amount, status, gateway, reference, reason } = topUp;
  const isAwaited = gateway === 'transfer' && status === 'pending';
  const transferTo = isAwaited && companyAccount ? companyAccount : null;
  const createdAt = toInstant(topUp.createdAt);
  return { id, userId, amount, status, gateway, reference, transferTo, reason, createdAt };
}
