import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import {
  DOCUMENT_STATUSES,
  DOCUMENT_TYPES,
  type DocumentStatus,
  type DocumentType,
} from '@intercity/domain/documents';
import * as Out from '../http/response-fields';
import { Account } from '../users/users.responses';
import type { Document } from './document.entity';

export class DocumentView {
  @Out.Id() id!: string;
  @Out.Id() userId!: string;
  @Out.Choice(DOCUMENT_TYPES) type!: DocumentType;
  @Out.Text({ description: 'Served only to its owner and to operators.' }) fileUrl!: string;
  @Out.Choice(DOCUMENT_STATUSES) status!: DocumentStatus;
  @Out.Text({ nullable: true }) reason!: string | null;
  @Out.Instant({ nullable: true }) reviewedAt!: Instant | null;
  @Out.Instant() createdAt!: Instant;
}

/** A person with documents waiting, and everything that they have sent. */
export class Applicant {
  @Out.Id() id!: string;
  @Out.Nested(Account) user!: Account;
  @Out.Instant() waitingSince!: Instant;
  @Out.Nested(DocumentView, { list: true }) documents!: DocumentView[];
}

export function toDocumentView(document: Document): DocumentView {
  const { id, userId, type, fileUrl, status, reason } = document;
  const [reviewedAt, createdAt] = [toInstant(document.reviewedAt), toInstant(document.createdAt)];
  return { id, userId, type, fileUrl, status, reason, reviewedAt, createdAt };
}
