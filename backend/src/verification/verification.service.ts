import type { NoticeType } from '@intercity/domain/codes';
import {
  DOCUMENT_TYPES,
  type DocumentStatus,
  type DocumentType,
  hasApprovedId,
  isIdSide,
  standingFrom,
} from '@intercity/domain/documents';
import { type Gender, hasLostStanding, type Standing } from '@intercity/domain/people';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { anyIdOf } from '../database/plans';
import { EventBus } from '../events/event-bus';
import { FilesService } from '../files/files.service';
import type { Photo } from '../files/photo-encoding';
import { History } from '../history/history';
import { PushSender } from '../notifications/push-sender';
import { Realtime } from '../realtime/realtime';
import { AccountDeleted } from '../users/account.events';
import { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';
import { Document } from './document.entity';
import { StandingLowered } from './verification.events';

interface Verdict {
  status: 'approved' | 'rejected';
  reason?: string;
  gender?: Gender;
}

/** The furthest step of verification that a person has completed. */
function milestoneOf(standing: Standing): NoticeType | undefined {
  if (standing.driverVerified) return 'driver_verified';
  if (standing.licenceVerified) return 'licence_verified';
  return standing.verification === 'verified' ? 'identity_verified' : undefined;
}

/** The lock on a user's row guards their documents too, since their standing follows from all five. */
@Injectable()
export class VerificationService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: History,
    private readonly files: FilesService,
    private readonly users: UsersService,
    private readonly push: PushSender,
    private readonly realtime: Realtime,
    private readonly events: EventBus,
  ) {
    events.on(AccountDeleted, ({ userId }) => db.delete(Document, { userId }));
  }

  documentsOf(...userIds: string[]): Promise<Document[]> {
    return this.db.rows<Document>(
      `SELECT * FROM documents WHERE "userId" = ${anyIdOf('$1')} ORDER BY array_position($2, type)`,
      [userIds, DOCUMENT_TYPES],
    );
  }

  submit(userId: string, type: DocumentType, photo: Photo): Promise<Document> {
    return this.db.transaction(async () => {
      const user = await this.users.lockLive(userId);
      await this.discardEarlier(userId, type);
      const id = newId();
      const document = await this.db.insert(Document, {
        id,
        createdAt: this.clock.now(),
        userId,
        type,
        fileUrl: await this.files.save(userId, photo, [userId], [id]),
        status: 'pending',
        reason: null,
        reviewedAt: null,
      });
      await this.updateStanding(user);
      return document;
    });
  }

  approve(id: string, gender?: Gender): Promise<Document> {
    return this.decide(id, { status: 'approved', gender });
  }

  reject(id: string, reason: string): Promise<Document> {
    return this.decide(id, { status: 'rejected', reason });
  }

  /** Rejects an approved document, which the person can then send again. */
  revoke(id: string, reason: string): Promise<Document> {
    return this.db.transaction(async () => {
      const { user, document } = await this.lockIf('approved', id);
      await this.history.move(Document, document, 'rejected', {
        reason,
        reviewedAt: this.clock.now(),
      });
      await this.applyDecision(user, isIdSide(document.type) ? null : user.gender);
      await this.push.deliver(user.id, {
        type: 'document_revoked',
        subject: { kind: 'document', id },
      });
      return document;
    });
  }

  /** For an ID that was approved with no gender, or the wrong one. */
  recordGender(userId: string, gender: Gender): Promise<User> {
    return this.db.transaction(async () => {
      const user = await this.db.lock(User, userId);
      if (!hasApprovedId(await this.documentsOf(userId))) throw new Refusal('NO_APPROVED_ID');
      await this.applyDecision(user, gender);
      this.realtime.refresh([userId]);
      return user;
    });
  }

  private decide(id: string, { status, reason, gender }: Verdict): Promise<Document> {
    return this.db.transaction(async () => {
      const { user, document } = await this.lockIf('pending', id);
      await this.history.move(Document, document, status, { reason, reviewedAt: this.clock.now() });

      const before = milestoneOf(user);
      await this.applyDecision(user, isIdSide(document.type) ? gender : undefined);
      const reached = milestoneOf(user) === before ? undefined : milestoneOf(user);
      const type = status === 'rejected' ? 'document_rejected' : reached;
      if (type) await this.push.deliver(user.id, { type, subject: { kind: 'document', id } });
      else this.realtime.refresh([user.id]);
      return document;
    });
  }

  /** Naming the status keeps a slow colleague's rejection from undoing an approval. */
  private async lockIf(
    expected: DocumentStatus,
    id: string,
  ): Promise<{ user: User; document: Document }> {
    const user = await this.db.lock(User, (await this.db.get(Document, id)).userId);
    const document = await this.db.lock(Document, id);
    const { status } = document;
    if (status !== expected) throw new Refusal('WRONG_STATUS', { status });
    return { user, document };
  }

  private async discardEarlier(userId: string, type: DocumentType): Promise<void> {
    const earlier = await this.db.manager.findOneBy(Document, { userId, type });
    if (!earlier) return;
    if (earlier.status === 'approved') throw new Refusal('DOCUMENT_ALREADY_APPROVED').at('type');
    await this.db.delete(Document, { id: earlier.id });
    await this.files.remove(userId, [earlier.fileUrl]);
  }

  private async applyDecision(user: User, gender?: Gender | null): Promise<void> {
    const before = { ...user };
    await this.updateStanding(user, gender);
    if (hasLostStanding(before, user)) await this.events.publish(new StandingLowered(user));
  }

  private async updateStanding(user: User, gender?: Gender | null): Promise<void> {
    await this.db.update(User, user, { ...standingFrom(await this.documentsOf(user.id)), gender });
    this.realtime.refreshOperators();
  }
}
