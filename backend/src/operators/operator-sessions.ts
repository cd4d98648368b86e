import { HOUR, MINUTE } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import type { SignedInOperator } from '../access/caller';
import { type SessionKind, SessionStore } from '../auth/session-store';
import { Database } from '../database/database';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter';
import { OperatorSession } from './operator-session.entity';
import { Operator } from './operator.entity';
import { matchesPassword } from './passwords';

const WRONG_PASSWORDS: RateLimit = { name: 'wrong-passwords', max: 5, per: 15 * MINUTE };

const OF_OPERATORS: SessionKind = {
  role: 'operator',
  entity: OperatorSession,
  lifetime: 12 * HOUR,
  accounts: 'SELECT id FROM operators WHERE "disabledAt" IS NULL',
};

@Injectable()
export class OperatorSessions {
  constructor(
    private readonly db: Database,
    private readonly store: SessionStore,
    private readonly limiter: RateLimiter,
  ) {
    store.register(OF_OPERATORS);
  }

  /** Returns the session's token. */
  async signIn(email: string, password: string): Promise<string> {
    const operator = await this.identify(email, password);
    if (!operator) throw new Refusal('WRONG_PASSWORD');
    return this.store.start(OF_OPERATORS, operator.id);
  }

  /** Call it outside a transaction, so that a wrong attempt stays counted. */
  async identify(email: string, password: string): Promise<Operator | null> {
    await this.limiter.assertSomeLeft(WRONG_PASSWORDS, email);
    const operator = await this.db.manager.findOneBy(Operator, { email, disabledAt: IsNull() });
    if (!(await matchesPassword(password, operator?.passwordHash))) {
      await this.limiter.spend(WRONG_PASSWORDS, email);
      return null;
    }
    // Guesses that were sent along with this one have been counted by now.
    await this.limiter.assertSomeLeft(WRONG_PASSWORDS, email);
    return operator;
  }

  signOut({ id, sessionId }: SignedInOperator): Promise<void> {
    return this.store.end(OF_OPERATORS, id, { only: sessionId });
  }

  signOutEverywhere(operatorId: string, exceptSessionId?: string): Promise<void> {
    return this.store.end(OF_OPERATORS, operatorId, { except: exceptSessionId });
  }
}
