import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import type { SignedInOperator } from '../access/caller';
import { Audit } from '../audit/audit';
import { Clock } from '../clock/clock';
import { Settings } from '../config/settings';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { newestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import { OperatorSessions } from './operator-sessions';
import { Operator } from './operator.entity';
import type { PasswordChange } from './operators.requests';
import { type OperatorView, toOperatorView } from './operators.responses';
import { generatePassword, hashPassword } from './passwords';

export interface Credentials {
  email: string;
  password: string;
}

@Injectable()
export class OperatorsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly sessions: OperatorSessions,
    private readonly audit: Audit,
  ) {}

  get(id: string): Promise<Operator> {
    return this.db.get(Operator, id);
  }

  async list(query: PageQuery): Promise<Page<OperatorView>> {
    const rows = await this.db.rows<Operator>(
      'SELECT * FROM operators WHERE id < $1 ORDER BY id DESC LIMIT $2',
      newestFirst(query),
    );
    return pageOf(rows, query, toOperatorView);
  }

  async add(name: string, { email, password }: Credentials): Promise<Operator> {
    const passwordHash = await hashPassword(password);
    return this.changeTeam(async () => {
      if (await this.db.manager.existsBy(Operator, { email })) {
        throw new Refusal('OPERATOR_EXISTS').at('email');
      }
      const operator = { email, name, passwordHash, disabledAt: null };
      return this.db.insert(Operator, { id: newId(), createdAt: this.clock.now(), ...operator });
    });
  }

  /** Returns the sign-in if its password was generated, since nobody else knows it. */
  addFirstIfNone(): Promise<Credentials | undefined> {
    const {
      operatorEmail: email = 'operator@example.com',
      operatorPassword,
      isProduction,
    } = this.settings;
    return this.changeTeam(async () => {
      if (await this.db.manager.exists(Operator)) return undefined;
      if (isProduction && !operatorPassword) return undefined;
      const credentials = { email, password: operatorPassword ?? generatePassword() };
      await this.add('Operator', credentials);
      return operatorPassword ? undefined : credentials;
    });
  }

  addColleague(actorId: string, name: string, credentials: Credentials): Promise<Operator> {
    const { email } = credentials;
    return this.db.transaction(async () => {
      const operator = await this.add(name, credentials);
      await this.audit.record(actorId, 'operator.added', operator.id, { email });
      return operator;
    });
  }

  setAccess(actorId: string, id: string, access: 'enabled' | 'disabled'): Promise<Operator> {
    return this.changeTeam(async () => {
      const isDisabling = access === 'disabled';
      if (isDisabling && id === actorId) throw new Refusal('CANNOT_DISABLE_SELF');
      // Two operators who disable each other at once must not leave nobody.
      if ((await this.get(actorId)).disabledAt) throw new Refusal('SIGN_IN_REQUIRED');
      const operator = await this.get(id);
      if (isDisabling === (operator.disabledAt !== null)) return operator;

      await this.db.update(Operator, operator, {
        disabledAt: isDisabling ? this.clock.now() : null,
      });
      await this.sessions.signOutEverywhere(id);
      await this.audit.record(actorId, `operator.${access}`, id, { email: operator.email });
      return operator;
    });
  }

  async changePassword({ id, sessionId }: SignedInOperator, change: PasswordChange): Promise<void> {
    const { email } = await this.get(id);
    if (!(await this.sessions.identify(email, change.currentPassword))) {
      throw new Refusal('WRONG_CURRENT_PASSWORD').at('currentPassword');
    }
    await this.setPassword(id, change.newPassword, sessionId);
  }

  async resetPassword({ email, password }: Credentials): Promise<void> {
    const operator = await this.db.manager.findOneBy(Operator, { email });
    if (!operator || operator.disabledAt) throw new Refusal('NO_SUCH_OPERATOR');
    await this.setPassword(operator.id, password);
  }

  private async setPassword(id: string, password: string, keptSessionId?: string): Promise<void> {
    const passwordHash = await hashPassword(password);
    await this.db.transaction(async () => {
      await this.db.update(Operator, { id }, { passwordHash });
      await this.sessions.signOutEverywhere(id, keptSessionId);
      await this.audit.record(id, 'operator.password_changed', id);
    });
  }

  /** One change at a time, across every server. */
  private changeTeam<Result>(change: () => Promise<Result>): Promise<Result> {
    return this.db.transaction(async () => {
      await this.db.lockName('operators');
      return change();
    });
  }
}
