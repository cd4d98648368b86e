import type { Standing, VerificationStatus } from './people';
import { statusesOf, type StatusTable } from './status';

export const IDENTITY_DOCUMENTS = ['national_id_front', 'national_id_back', 'selfie'] as const;
export const DRIVING_DOCUMENTS = ['driving_licence', 'vehicle_licence'] as const;
export const DOCUMENT_TYPES = [...IDENTITY_DOCUMENTS, ...DRIVING_DOCUMENTS] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export type DocumentStatus = 'pending' | 'approved' | 'rejected';
export const DOCUMENT_TRANSITIONS: StatusTable<DocumentStatus> = {
  pending: ['approved', 'rejected'],
  approved: ['rejected'],
  rejected: [],
};
export const DOCUMENT_STATUSES = statusesOf(DOCUMENT_TRANSITIONS);

/** Ready reasons, which the app words in the reader's language. */
export const DOCUMENT_REJECTIONS = [
  'blurry',
  'cropped',
  'expired',
  'wrong_document',
  'name_mismatch',
  'face_mismatch',
] as const;

interface SentDocument {
  type: DocumentType;
  status: DocumentStatus;
}

export function isIdSide(type: DocumentType): boolean {
  return type === 'national_id_front' || type === 'national_id_back';
}

export function hasApprovedId(documents: readonly SentDocument[]): boolean {
  return documents.some(({ type, status }) => isIdSide(type) && status === 'approved');
}

function identityStatus(documents: readonly SentDocument[]): VerificationStatus {
  const statuses = IDENTITY_DOCUMENTS.map(
    (needed) => documents.find(({ type }) => type === needed)?.status,
  );
  if (statuses.every((status) => status === 'approved')) return 'verified';
  if (statuses.includes('rejected')) return 'rejected';
  return statuses.includes('pending') ? 'pending' : 'none';
}

/** What a person's documents, one of each type at most, prove about them. */
export function standingFrom(documents: readonly SentDocument[]): Omit<Standing, 'gender'> {
  const isApproved = (needed: DocumentType): boolean =>
    documents.some(({ type, status }) => type === needed && status === 'approved');
  const verification = identityStatus(documents);
  const licenceVerified = verification === 'verified' && isApproved('driving_licence');
  const driverVerified = licenceVerified && isApproved('vehicle_licence');
  return { verification, licenceVerified, driverVerified };
}

/** Those of `needed` that were never sent, or were rejected. */
export function stillToSend(
  needed: readonly DocumentType[],
  documents: readonly SentDocument[],
): DocumentType[] {
  return needed.filter(
    (one) => !documents.some(({ type, status }) => type === one && status !== 'rejected'),
  );
}
