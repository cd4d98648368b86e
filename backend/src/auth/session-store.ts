import { later } from '@intercity/domain/durations';
import { Injectable } from '@nestjs/common';
import type { EntityTarget } from 'typeorm';
import type { Caller, Role } from '../access/caller';
import { Tokens } from '../access/tokens';
import { Clock } from '../clock/clock';
import { newId, type StoredRecord } from '../database/columns';
import { Database, type Identified } from '../database/database';
import { anyIdOf } from '../database/plans';
import { Deadlines } from '../deadlines/deadlines';
import { Realtime } from '../realtime/realtime';

export interface SessionKind {
  role: Role;
  /** Names its owner in `userId` or `operatorId`, after the role. */
  entity: EntityTarget<StoredRecord & { expiresAt: Date }>;
  lifetime: number;
  /** SQL for the accounts that may be signed in, with the columns that a `Caller` takes from them. */
  accounts: string;
}

/** How users' and operators' sign-ins are kept, found and ended. */
@Injectable()
export class SessionStore {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly tokens: Tokens,
    private readonly realtime: Realtime,
    private readonly deadlines: Deadlines,
  ) {}

  register({ role, entity, accounts }: SessionKind): void {
    const callers = `
      SELECT '${role}' AS role, account.*, session.id AS "sessionId"
      FROM ${this.db.tableOf(entity)} session
        JOIN (${accounts}) account ON account.id = session."${role}Id"
      WHERE session.id = ${anyIdOf('$1')} AND session."expiresAt" > $2`;
    this.tokens.lookUpSessions(role, (ids) =>
      this.db.rows<Caller>(callers, [ids, this.clock.now()]),
    );
    this.deadlines.expire(entity, '"expiresAt" <= $1');
  }

  /** Returns the session's token. */
  async start({ role, entity, lifetime }: SessionKind, ownerId: string): Promise<string> {
    const [id, createdAt] = [newId(), this.clock.now()];
    const expiresAt = later(createdAt, lifetime);
    await this.db.insert(entity, { id, createdAt, expiresAt, [`${role}Id`]: ownerId });
    return this.tokens.issue({ role, sessionId: id });
  }

  /** Ends the owner's sessions, and closes their sockets. */
  async end(
    { role, entity }: SessionKind,
    ownerId: string,
    { only, except }: { only?: string; except?: string },
  ): Promise<void> {
    const ended = await this.db.rows<Identified>(
      `DELETE FROM ${this.db.tableOf(entity)}
       WHERE "${role}Id" = $1 AND id = coalesce($2, id) AND id IS DISTINCT FROM $3 RETURNING id`,
      [ownerId, only, except],
    );
    this.realtime.disconnect(ended.map(({ id }) => id));
  }
}
