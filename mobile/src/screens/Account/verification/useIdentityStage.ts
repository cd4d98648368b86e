import { IDENTITY_DOCUMENTS, stillToSend } from '@intercity/domain/documents';
import { useMe } from '../../../api/account';
import { useDocuments } from '../../../api/documents';

export const STAGE_LOOKS = {
  none: { tone: 'neutral', icon: 'shield-outline' },
  unfinished: { tone: 'warning', icon: 'shield-half' },
  pending: { tone: 'warning', icon: 'time' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
} as const;

/** The verification status, but nobody is told to wait while we are waiting for them. */
export function useIdentityStage(): keyof typeof STAGE_LOOKS {
  const { verification } = useMe();
  const isPending = verification === 'pending';
  const documents = useDocuments({}, { enabled: isPending }).data?.items;
  const lacksSome = documents && stillToSend(IDENTITY_DOCUMENTS, documents).length > 0;
  return isPending && lacksSome ? 'unfinished' : verification;
}
