import { DOCUMENT_REJECTIONS } from '@intercity/domain/documents';
import { TRANSFER_REJECTIONS } from '@intercity/domain/top-ups';
import { WITHDRAWAL_REJECTIONS } from '@intercity/domain/withdrawals';
import type { ReactNode } from 'react';
import { t } from '../i18n';
import { isolated } from '../i18n/format';
import { Callout } from './Callout';

const READY_REASONS = [...DOCUMENT_REJECTIONS, ...TRANSFER_REJECTIONS, ...WITHDRAWAL_REJECTIONS];

/** Why an operator said no: a ready reason in the reader's language, or their own words. */
export const RejectionReason = ({ reason }: { reason: string | null | undefined }): ReactNode => {
  if (!reason) return null;
  const ready = READY_REASONS.find((code) => code === reason);
  const message = ready ? t(`account.reasons.${ready}`) : isolated(reason);
  return <Callout tone="danger" icon="close-circle" message={message} />;
};
