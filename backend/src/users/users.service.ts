import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { FilesService } from '../files/files.service';
import { WalletService } from '../wallet/wallet.service';
import { type PublicProfile, publicProfileSql } from './public-profile';
import { User } from './user.entity';
import type { ProfileChanges } from './users.requests';

const PROFILE = `SELECT ${publicProfileSql('users')} AS profile FROM users WHERE id = $1`;

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly files: FilesService,
    private readonly wallets: WalletService,
  ) {}

  get(userId: string): Promise<User> {
    return this.db.get(User, userId);
  }

  async publicProfileOf(userId: string): Promise<PublicProfile> {
    return (await this.db.one<{ profile: PublicProfile }>(PROFILE, [userId])).profile;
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
      return registered;
    });
  }

  updateProfile(userId: string, changes: ProfileChanges): Promise<User> {
    return this.db.transaction(async () => {
      const user = await this.db.lock(User, userId);
      if (changes.photoUrl)
        await this.files.assertOwnPublicPhotos(userId, [changes.photoUrl], 'photoUrl');
      await this.db.update(User, user, changes);
      return user;
    });
  }
}
