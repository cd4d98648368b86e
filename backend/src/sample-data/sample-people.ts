import { DOCUMENT_TYPES, IDENTITY_DOCUMENTS } from '@intercity/domain/documents';
import { pounds, toPiastres } from '@intercity/domain/money';
import type { Gender } from '@intercity/domain/people';
import { readPhone } from '@intercity/domain/phone';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { TopUpDecisions } from '../top-ups/top-up-decisions';
import { TopUpsService } from '../top-ups/top-ups.service';
import { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';
import { VerificationService } from '../verification/verification.service';
import { Wallet } from '../wallet/wallet.entity';
import { documentPhoto } from './sample-documents';

export interface SamplePerson {
  phone: string;
  name: string;
  gender: Gender;
  /** A rider may book a car instantly, and a driver may post trips. An applicant awaits review. */
  role: 'rider' | 'driver' | 'applicant';
}

const RIDER_DOCUMENTS = [...IDENTITY_DOCUMENTS, 'driving_licence'] as const;
const LOW_BALANCE = toPiastres(pounds(1000));
const TOP_UP = toPiastres(pounds(8000));

@Injectable()
export class SamplePeople {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
    private readonly verification: VerificationService,
    private readonly topUps: TopUpsService,
    private readonly payments: TopUpDecisions,
  ) {}

  /** Signs the person up and verifies them, the first time. A real account is never taken over. */
  ensure({ phone, name, gender, role }: SamplePerson): Promise<User> {
    return this.db.transaction(async () => {
      const user = await this.users.findOrRegister(readPhone(phone));
      if (user.isSample) return user;
      if (user.name) throw new Refusal('FORBIDDEN');

      await this.db.update(User, user, { name, isSample: true });
      for (const type of role === 'rider' ? RIDER_DOCUMENTS : DOCUMENT_TYPES) {
        const { id } = await this.verification.submit(user.id, type, await documentPhoto(type));
        if (role !== 'applicant') await this.verification.approve(id, gender);
      }
      return this.users.get(user.id);
    });
  }

  async ensureFunded(person: SamplePerson, needed = LOW_BALANCE): Promise<User> {
    const user = await this.ensure(person);
    const { balance } = await this.db.manager.findOneByOrFail(Wallet, { userId: user.id });
    if (balance < needed) {
      const topUp = await this.topUps.create(user.id, TOP_UP);
      await this.payments.byPayer(user.id, topUp.id, topUp.gateway, 'done');
    }
    return user;
  }
}
