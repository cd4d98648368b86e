import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Secret } from '../config/secret';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { anyIdOf } from '../database/plans';
import { FilesService } from '../files/files.service';
import { WalletService } from '../wallet/wallet.service';
import { profileSql, type PublicProfile } from './public-profile';
import { SuspendedNumber } from './suspended-number.entity';
import { User } from './user.entity';
import type { ProfileChanges } from './users.requests';
import { type Account, toAccount } from './users.responses';

const PROFILE = `SELECT ${profileSql('$1')} AS profile`;

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secret: Secret,
    private readonly files: FilesService,
    private readonly wallets: WalletService,
  ) {}

  get(userId: string): Promise<User> {
    return this.db.get(User, userId);
  }

  /** For a command that must not slip in behind the deletion of its caller's account. */
  async lockLive(userId: string): Promise<User> {
    const user = await this.db.lock(User, userId);
    if (user.deletedAt) throw new Refusal('SIGN_IN_REQUIRED');
    return user;
  }

  /**
   * For a command that starts something which a suspension would end. The guard has checked too,
   * but a suspension or a revoked document can commit after it, so judge the person that this
   * returns. A person comes before a trip or car in the lock order.
   */
  async lockActive(userId: string): Promise<User> {
    const user = await this.lockLive(userId);
    if (user.suspendedAt) throw new Refusal('ACCOUNT_SUSPENDED');
    return user;
  }

  /** Adds to each row the whole account of its user, which only operators may see. */
  async withAccounts<Row extends { userId: string }>(
    rows: Row[],
  ): Promise<(Row & { user: Account })[]> {
    const users = await this.db.rows<User>(`SELECT * FROM users WHERE id = ${anyIdOf('$1')}`, [
      rows.map(({ userId }) => userId),
    ]);
    return rows.flatMap((row) =>
      users
        .filter(({ id }) => id === row.userId)
        .map((user) => ({ ...row, user: toAccount(user) })),
    );
  }

  async publicProfileOf(userId: string): Promise<PublicProfile> {
    const { profile } = await this.db.one<{ profile: PublicProfile | null }>(PROFILE, [userId]);
    if (!profile) throw new Refusal('NOT_FOUND');
    return profile;
  }

  findOrRegister(phone: string): Promise<User> {
    return this.db.transaction(async () => {
      const registered = await this.db.row<User>(
        `INSERT INTO users (id, "createdAt", phone) VALUES ($1, $2, $3)
         ON CONFLICT (phone) DO NOTHING RETURNING *`,
        [newId(), this.clock.now(), phone],
      );
      if (!registered) return this.db.one<User>('SELECT * FROM users WHERE phone = $1', [phone]);
      await this.wallets.open(registered.id);
      await this.inheritSuspension(registered, phone);
      return registered;
    });
  }

  updateProfile(userId: string, changes: ProfileChanges): Promise<User> {
    return this.db.transaction(async () => {
      const user = await this.lockLive(userId);
      // An account that starts suspended must still get past the step that asks for a name.
      if (user.suspendedAt && user.name) throw new Refusal('ACCOUNT_SUSPENDED');
      const { photoUrl } = changes;
      if (photoUrl !== undefined) {
        const profile = { id: userId, ownerId: userId };
        await this.files.showOnly(profile, photoUrl ? [photoUrl] : [], 'photoUrl');
      }
      await this.db.update(User, user, changes);
      return user;
    });
  }

  /** Suspended and not turned away, so that an operator can restore a number's next holder. */
  private async inheritSuspension(user: User, phone: string): Promise<void> {
    const { affected } = await this.db.manager.delete(SuspendedNumber, this.secret.hash(phone));
    if (affected) await this.db.update(User, user, { suspendedAt: user.createdAt });
  }
}
