import { DAY, later } from '@intercity/domain/durations';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../access/caller';
import { Tokens } from '../access/tokens';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database, type Identified } from '../database/database';
import { anyIdOf } from '../database/plans';
import { Deadlines } from '../deadlines/deadlines';
import { EventBus } from '../events/event-bus';
import { Realtime } from '../realtime/realtime';
import { AccountDeleted } from '../users/account.events';
import { SignedOut } from './auth.events';
import { Session } from './session.entity';

const SESSION_LIFETIME = 180 * DAY;

const SIGNED_IN_USER = `
  SELECT 'user' AS role, users.id, sessions.id AS "sessionId", verification, "licenceVerified",
    "driverVerified", gender, "suspendedAt" IS NOT NULL AS "isSuspended"
  FROM sessions JOIN users ON users.id = sessions."userId"
  WHERE sessions.id = ${anyIdOf('$1')} AND sessions."expiresAt" > $2`;

@Injectable()
export class Sessions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly tokens: Tokens,
    private readonly realtime: Realtime,
    private readonly events: EventBus,
    deadlines: Deadlines,
  ) {
    tokens.lookUpSessions('user', (ids) =>
      db.rows<SignedInUser>(SIGNED_IN_USER, [ids, clock.now()]),
    );
    deadlines.expire(Session, '"expiresAt" <= $1');
    events.on(AccountDeleted, ({ userId }) => this.end(userId));
  }

  /** Returns the session's token. */
  async start(userId: string): Promise<string> {
    const createdAt = this.clock.now();
    const expiresAt = later(createdAt, SESSION_LIFETIME);
    const session = await this.db.insert(Session, { id: newId(), createdAt, userId, expiresAt });
    return this.tokens.issue({ role: 'user', sessionId: session.id });
  }

  /** Without `sessionId`, ends all of this person's. */
  end(userId: string, sessionId?: string): Promise<void> {
    return this.db.transaction(async () => {
      const ended = await this.db.rows<Identified>(
        'DELETE FROM sessions WHERE "userId" = $1 AND id = coalesce($2, id) RETURNING id',
        [userId, sessionId],
      );
      this.realtime.disconnect(ended.map(({ id }) => id));
      await this.events.publish(new SignedOut(userId));
    });
  }
}
