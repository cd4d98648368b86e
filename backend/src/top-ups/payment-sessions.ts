import { randomInt } from 'node:crypto';
import { bankReferenceKey } from '@intercity/domain/banking';
import type { Piastres } from '@intercity/domain/money';
import type { TopUpStatus } from '@intercity/domain/top-ups';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { PaymentSession } from './payment-session.entity';

// A payer types the id into their bank's app, so it has no characters that look alike.
const ID_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const ID_LENGTH = 10;

const randomCharacter = (): string => ID_CHARACTERS.charAt(randomInt(ID_CHARACTERS.length));

/** The records that a payment provider would keep, for the two gateways that have no provider. */
@Injectable()
export class PaymentSessions {
  constructor(private readonly db: Database) {}

  /** Returns the session's id. */
  async open(amount: Piastres): Promise<string> {
    const id = Array.from({ length: ID_LENGTH }, randomCharacter).join('');
    await this.db.insert(PaymentSession, { id, amount, status: 'pending', bankReference: null });
    return id;
  }

  async statusOf(id: string): Promise<TopUpStatus> {
    return (await this.db.get(PaymentSession, id)).status;
  }

  async end(id: string, status: TopUpStatus, bankReference?: string): Promise<void> {
    const changes = { status, bankReference: bankReference && bankReferenceKey(bankReference) };
    await this.db.update(PaymentSession, { id }, changes);
  }
}
