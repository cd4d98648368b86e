import { HOUR, later, MINUTE } from '@intercity/domain/durations';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import type { SignedInOperator } from '../access/caller';
import { Tokens } from '../access/tokens';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database, type Identified } from '../database/database';
import { anyIdOf } from '../database/plans';
import { Deadlines } from '../deadlines/deadlines';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter';
import { Realtime } from '../realtime/realtime';
import { OperatorSession } from './operator-session.entity';
import { Operator } from './operator.entity';
import { matchesPassword } from './passwords';

const SESSION_LIFETIME = 12 * HOUR;
const WRONG_PASSWORDS: RateLimit = { name: 'wrong-passwords', max: 5, per: 15 * MINUTE };

const SIGNED_IN_OPERATOR = `
  SELECT 'operator' AS role, operators.id, session.id AS "sessionId"
  FROM operator_sessions session JOIN operators ON operators.id = session."operatorId"
  WHERE session.id = ${anyIdOf('$1')} AND session."expiresAt" > $2 AND "disabledAt" IS NULL`;

@Injectable()
export class OperatorSessions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly tokens: Tokens,
    private readonly limiter: RateLimiter,
    private readonly realtime: Realtime,
    deadlines: Deadlines,
  ) {
    tokens.lookUpSessions('operator', (ids) =>
      db.rows<SignedInOperator>(SIGNED_IN_OPERATOR, [ids, clock.now()]),
    );
    deadlines.expire(OperatorSession, '"expiresAt" <= $1');
  }

  /** Returns the session's token. */
  async signIn(email: string, password: string): Promise<string> {
    const operator = await this.identify(email, password);
    if (!operator) throw new Refusal('WRONG_PASSWORD');

    const createdAt = this.clock.now();
    const session = await this.db.insert(OperatorSession, {
      id: newId(),
      createdAt,
      operatorId: operator.id,
      expiresAt: later(createdAt, SESSION_LIFETIME),
    });
    return this.tokens.issue({ role: 'operator', sessionId: session.id });
  }

  /** Call it outside a transaction, so that a wrong attempt stays counted. */
  async identify(email: string, password: string): Promise<Operator | null> {
    await this.limiter.spend(WRONG_PASSWORDS, email);
    const operator = await this.db.manager.findOneBy(Operator, { email, disabledAt: IsNull() });
    if (!(await matchesPassword(password, operator?.passwordHash))) return null;
    await this.limiter.giveBack(WRONG_PASSWORDS, email);
    return operator;
  }

  signOut(sessionId: string): Promise<void> {
    return this.end('id = $1', [sessionId]);
  }

  signOutEverywhere(operatorId: string, exceptSessionId?: string): Promise<void> {
    return this.end('"operatorId" = $1 AND id IS DISTINCT FROM $2', [operatorId, exceptSessionId]);
  }

  private async end(which: string, values: unknown[]): Promise<void> {
    const ended = await this.db.rows<Identified>(
      `DELETE FROM operator_sessions WHERE ${which} RETURNING id`,
      values,
    );
    this.realtime.disconnect(ended.map(({ id }) => id));
  }
}
