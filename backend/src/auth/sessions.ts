import { DAY } from '@intercity/domain/durations';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { AccountDeleted } from '../users/account.events';
import { SignedOut } from './auth.events';
import { type SessionKind, SessionStore } from './session-store';
import { Session } from './session.entity';

const OF_USERS: SessionKind = {
  role: 'user',
  entity: Session,
  lifetime: 180 * DAY,
  accounts: `
    SELECT id, verification, "licenceVerified", "driverVerified", gender,
      "suspendedAt" IS NOT NULL AS "isSuspended"
    FROM users`,
};

@Injectable()
export class Sessions {
  constructor(
    private readonly db: Database,
    private readonly store: SessionStore,
    private readonly events: EventBus,
  ) {
    store.register(OF_USERS);
    events.on(AccountDeleted, ({ userId }) => this.end(userId));
  }

  /** Returns the session's token. */
  start(userId: string): Promise<string> {
    return this.store.start(OF_USERS, userId);
  }

  /** Without `sessionId`, ends all of this person's. */
  end(userId: string, sessionId?: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.store.end(OF_USERS, userId, { only: sessionId });
      await this.events.publish(new SignedOut(userId));
    });
  }
}
