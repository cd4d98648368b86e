import { toInstant } from '@intercity/domain/cairo-time';
import type { Gender } from '@intercity/domain/people';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { Database } from '../database/database';
import { oldestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import type { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';
import type { Document } from './document.entity';
import { type Applicant, toDocumentView } from './verification.responses';
import { VerificationService } from './verification.service';

const OLDEST_WAITING_OF_EACH_PERSON = `
  SELECT * FROM documents waiting
  WHERE status = 'pending' AND id > $1 AND NOT EXISTS (
    SELECT FROM documents older
    WHERE older."userId" = waiting."userId" AND older.status = 'pending' AND older.id < waiting.id)
  ORDER BY id LIMIT $2`;

/** The operators' side of verification. */
@Injectable()
export class DocumentReview {
  constructor(
    private readonly db: Database,
    private readonly audit: Audit,
    private readonly users: UsersService,
    private readonly verification: VerificationService,
  ) {}

  async queue(query: PageQuery): Promise<Page<Applicant>> {
    const oldest = await this.db.rows<Document>(OLDEST_WAITING_OF_EACH_PERSON, oldestFirst(query));
    const documents = await this.verification.documentsOf(...oldest.map(({ userId }) => userId));
    return pageOf(await this.users.withAccounts(oldest), query, ({ user, createdAt }) => ({
      id: user.id,
      user,
      waitingSince: toInstant(createdAt),
      documents: documents.filter(({ userId }) => userId === user.id).map(toDocumentView),
    }));
  }

  approve(operatorId: string, id: string, gender?: Gender): Promise<Document> {
    return this.audited(operatorId, 'approved', () => this.verification.approve(id, gender));
  }

  reject(operatorId: string, id: string, reason: string): Promise<Document> {
    return this.audited(operatorId, 'rejected', () => this.verification.reject(id, reason));
  }

  revoke(operatorId: string, id: string, reason: string): Promise<Document> {
    return this.audited(operatorId, 'revoked', () => this.verification.revoke(id, reason));
  }

  recordGender(operatorId: string, userId: string, gender: Gender): Promise<User> {
    return this.db.transaction(async () => {
      const user = await this.verification.recordGender(userId, gender);
      await this.audit.record(operatorId, 'user.gender_recorded', userId);
      return user;
    });
  }

  private audited(
    operatorId: string,
    verdict: 'approved' | 'rejected' | 'revoked',
    decide: () => Promise<Document>,
  ): Promise<Document> {
    return this.db.transaction(async () => {
      const document = await decide();
      const { id, userId, type } = document;
      await this.audit.record(operatorId, `document.${verdict}`, id, { userId, type });
      return document;
    });
  }
}
