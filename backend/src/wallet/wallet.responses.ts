import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import type { Piastres } from '@intercity/domain/money';
import type { Details } from '@intercity/domain/refusal';
import { SUBJECT_KINDS, type SubjectKind } from '@intercity/domain/subject';
import {
  type Purpose,
  PURPOSES,
  TRANSACTION_STATUSES,
  TRANSACTION_TYPES,
  type TransactionStatus,
  type TransactionType,
} from '@intercity/domain/wallet';
import * as Out from '../http/response-fields';
import type { Transaction } from './transaction.entity';
import type { Wallet } from './wallet.entity';

export class WalletView {
  @Out.Id() userId!: string;
  @Out.Piastres({ description: 'What can be spent now. It excludes `held`.' }) balance!: Piastres;
  @Out.Piastres() held!: Piastres;
}

export class TransactionView {
  @Out.Id() id!: string;
  @Out.Id() userId!: string;
  @Out.Choice(TRANSACTION_TYPES) type!: TransactionType;
  @Out.Piastres() amount!: Piastres;
  @Out.Choice(TRANSACTION_STATUSES) status!: TransactionStatus;
  @Out.Choice(PURPOSES) purpose!: Purpose;
  @Out.Choice(SUBJECT_KINDS) refKind!: SubjectKind;
  @Out.Id() refId!: string;
  @Out.Details({ description: '`fromPlaceId` and `toPlaceId`, or `carModel`, or nothing.' })
  about!: Details;
  @Out.Instant() createdAt!: Instant;
}

export function toWalletView({ userId, balance, held }: Wallet): WalletView {
  return { userId, balance, held };
}

export function toTransactionView(transaction: Transaction, about: Details = {}): TransactionView {
  const { id, userId, type, amount, status, purpose, refKind, refId, createdAt } = transaction;
  return {
    id,
    userId,
    type,
    amount,
    status,
    purpose,
    refKind,
    refId,
    about,
    createdAt: toInstant(createdAt),
  };
}
