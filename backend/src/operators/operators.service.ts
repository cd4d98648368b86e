import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Settings } from '../config/settings';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { Operator } from './operator.entity';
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
  ) {}

  async add(name: string, { email, password }: Credentials): Promise<Operator> {
    return this.db.insert(Operator, {
      id: newId(),
      createdAt: this.clock.now(),
      email,
      name,
      passwordHash: await hashPassword(password),
      disabledAt: null,
    });
  }

  /** Returns the sign-in if its password was generated, since nobody else knows it. */
  addFirstIfNone(): Promise<Credentials | undefined> {
    const {
      operatorEmail: email = 'operator@example.com',
      operatorPassword,
      isProduction,
    } = this.settings;
    return this.db.transaction(async () => {
      await this.db.rows(`SELECT pg_advisory_xact_lock(hashtext('first operator'))`);
      if (await this.db.manager.exists(Operator)) return undefined;
      if (isProduction && !operatorPassword) return undefined;
      const credentials = { email, password: operatorPassword ?? generatePassword() };
      await this.add('Operator', credentials);
      return operatorPassword ? undefined : credentials;
    });
  }
}
