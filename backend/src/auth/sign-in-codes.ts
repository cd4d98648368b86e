import { randomInt } from 'node:crypto';
import { HOUR, later, MINUTE } from '@intercity/domain/durations';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_LIFETIME } from '@intercity/domain/limits';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Log } from '../config/log';
import { Secret } from '../config/secret';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { minutesUntil, type RateLimit, RateLimiter } from '../rate-limits/rate-limiter';
import { SignInCode } from './sign-in-code.entity';
import { SmsSender } from './sms-sender';

const MAX_FAILURES = 5;
const LOCK_TIME = 15 * MINUTE;
const CODES_FOR_PHONE: RateLimit = { name: 'codes-for-phone', max: 5, per: HOUR };
// Thousands of phones can share one carrier's address.
const CODES_FOR_ADDRESS: RateLimit = { name: 'codes-for-address', max: 5000, per: HOUR };

@Injectable()
export class SignInCodes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secret: Secret,
    private readonly limiter: RateLimiter,
    private readonly sms: SmsSender,
    private readonly log: Log,
    deadlines: Deadlines,
  ) {
    deadlines.expire(SignInCode, `"expiresAt" <= $1::timestamptz - interval '24 hours'`);
  }

  async send(phone: string, address: string): Promise<void> {
    await this.limiter.spend(CODES_FOR_ADDRESS, address);
    const { phoneHash } = await this.unlockedRecordOf(phone);
    await this.limiter.spend(CODES_FOR_PHONE, phone);

    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    await this.sms.sendSignInCode(phone, code).catch(async (err: unknown) => {
      this.log.error({ err }, 'A sign-in code could not be sent');
      await this.limiter.giveBack(CODES_FOR_PHONE, phone);
      throw new Refusal('SMS_FAILED');
    });
    await this.db.manager.update(SignInCode, phoneHash, {
      codeHash: this.secret.hash(phone + code),
      expiresAt: later(this.clock.now(), SIGN_IN_CODE_LIFETIME),
    });
  }

  async redeem(phone: string, code: string): Promise<void> {
    // The refusal comes after the commit, which would otherwise undo the count of failures.
    const isRight = await this.db.transaction(async () => {
      const record = await this.unlockedRecordOf(phone);
      const matches =
        record.codeHash === this.secret.hash(phone + code) && record.expiresAt > this.clock.now();
      const changes = matches ? { codeHash: null, failures: 0 } : this.afterFailure(record);
      await this.db.manager.update(SignInCode, record.phoneHash, changes);
      return matches;
    });
    if (!isRight) throw new Refusal('WRONG_CODE').at('code');
  }

  private afterFailure({ failures }: SignInCode): Partial<SignInCode> {
    if (failures + 1 < MAX_FAILURES) return { failures: failures + 1 };
    const lockedUntil = later(this.clock.now(), LOCK_TIME);
    return { failures: 0, codeHash: null, lockedUntil, expiresAt: lockedUntil };
  }

  private async unlockedRecordOf(phone: string): Promise<SignInCode> {
    const now = this.clock.now();
    const record = await this.db.one<SignInCode>(
      `INSERT INTO sign_in_codes ("phoneHash", "expiresAt") VALUES ($1, $2)
       ON CONFLICT ("phoneHash") DO UPDATE SET "phoneHash" = $1 RETURNING *`,
      [this.secret.hash(phone), now],
    );
    if (record.lockedUntil && record.lockedUntil > now) {
      throw new Refusal('SIGN_IN_LOCKED', { minutes: minutesUntil(record.lockedUntil, now) });
    }
    return record;
  }
}
