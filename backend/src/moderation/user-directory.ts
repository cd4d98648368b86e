import { readPhone } from '@intercity/domain/phone';
import { attempt, Refusal } from '@intercity/domain/refusal';
import { withLatinDigits } from '@intercity/domain/text';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import * as Out from '../http/response-fields';
import { newestFirst, type Page, pageOf } from '../paging/paging';
import { User } from '../users/user.entity';
import { Account, toAccount } from '../users/users.responses';
import { toWalletView, WalletView } from '../wallet/wallet.responses';
import { WalletService } from '../wallet/wallet.service';
import type { UserQuery } from './moderation.requests';

export class UserFile extends Account {
  @Out.Nested(WalletView) wallet!: WalletView;
  @Out.Text({ nullable: true }) suspensionReason!: string | null;
}

const NEWEST_FIRST = 'AND id < $2 ORDER BY id DESC LIMIT $3';
const WITH_PHONE = `SELECT * FROM users WHERE phone = $1 ${NEWEST_FIRST}`;
// `plain_spelling` and its trigram index come from the user-search migration.
const MATCHING = `
  SELECT * FROM users WHERE plain_spelling(name || phone) LIKE plain_spelling($1) ${NEWEST_FIRST}`;

/** A phone in any form, or words in order with anything between them, such as a middle name. */
function patternFor(search: string): string {
  const text = withLatinDigits(search);
  const parts = /^[\d\s()+-]+$/.test(text)
    ? [text.replace(/\D/g, '').replace(/^00(?=201)/, '')]
    : text.replace(/[\\%_]/g, '\\$&').split(' ');
  return `%${parts.join('%')}%`;
}

@Injectable()
export class UserDirectory {
  constructor(
    private readonly db: Database,
    private readonly wallets: WalletService,
  ) {}

  async find(query: UserQuery): Promise<Page<Account>> {
    const phone = attempt(() => readPhone(query.q));
    const [sql, sought] =
      phone instanceof Refusal ? [MATCHING, patternFor(query.q)] : [WITH_PHONE, phone];
    const rows = await this.db.rows<User>(sql, [sought, ...newestFirst(query)]);
    return pageOf(rows, query, toAccount);
  }

  async fileOf(id: string): Promise<UserFile> {
    const user = await this.db.get(User, id);
    const suspension = await this.db.row<{ reason: string | null }>(
      `SELECT details->>'reason' AS reason FROM audit_entries
       WHERE "subjectId" = $1 AND details ? 'reason' AND action = 'user.suspended'
       ORDER BY id DESC LIMIT 1`,
      [id],
    );
    return {
      ...toAccount(user),
      wallet: toWalletView(await this.wallets.walletOf(id)),
      suspensionReason: user.suspendedAt && (suspension?.reason ?? null),
    };
  }
}
