import { standingFrom } from '@intercity/domain/documents';
import { later, MINUTE } from '@intercity/domain/durations';
import { Injectable } from '@nestjs/common';
import { SignInCode } from '../auth/sign-in-code.entity';
import { Clock } from '../clock/clock';
import { Secret } from '../config/secret';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { EventBus } from '../events/event-bus';
import { FilesService } from '../files/files.service';
import { IdempotencyKey } from '../idempotency/idempotency-key.entity';
import { AccountDeleted } from '../users/account.events';
import { SuspendedNumber } from '../users/suspended-number.entity';
import { User } from '../users/user.entity';
import { SecondErasure } from './second-erasure.entity';

const LONGER_THAN_ANY_REQUEST = 10 * MINUTE;

const NOBODY: Partial<User> = {
  phone: null,
  name: '',
  email: null,
  photoUrl: null,
  gender: null,
  pushToken: null,
  ...standingFrom([]),
};

// Other people's keys must stay, or a retry of theirs would pay twice. Only the id is left to replay.
const TRIM_ANSWERS_ABOUT_USER = `
  UPDATE idempotency_keys
  SET answer = json_build_object('id', answer::json -> 'id')::text, "mentionedIds" = NULL
  WHERE "mentionedIds" @> ARRAY[$1::uuid]`;

/** Removes a person from the records. Their row stays, empty, so that the ledger still adds up. */
@Injectable()
export class Erasure {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secret: Secret,
    private readonly events: EventBus,
    private readonly files: FilesService,
    deadlines: Deadlines,
  ) {
    deadlines.register({
      name: 'second erasure',
      entity: SecondErasure,
      due: '"dueAt" <= $1',
      enforce: async ({ id }) => {
        await this.removeRecordsOf(id);
        await db.delete(SecondErasure, { id });
      },
    });
  }

  async erase({ id, phone, suspendedAt }: User): Promise<void> {
    const deletedAt = this.clock.now();
    await this.removeRecordsOf(id);
    if (phone) {
      const phoneHash = this.secret.hash(phone);
      await this.db.delete(SignInCode, { phoneHash });
      if (suspendedAt) await this.db.insert(SuspendedNumber, { phoneHash });
    }
    await this.db.update(User, { id }, { ...NOBODY, deletedAt });
    await this.db.insert(SecondErasure, { id, dueAt: later(deletedAt, LONGER_THAN_ANY_REQUEST) });
  }

  private async removeRecordsOf(userId: string): Promise<void> {
    await this.events.publish(new AccountDeleted(userId));
    await this.files.remove(userId);
    await this.db.delete(IdempotencyKey, { callerId: userId });
    await this.db.write(TRIM_ANSWERS_ABOUT_USER, [userId]);
  }
}
