import type { TransactionView } from '@intercity/api-client';
import { DOCUMENT_REJECTIONS } from '@intercity/domain/documents';
import { TRANSFER_REJECTIONS } from '@intercity/domain/top-ups';
import { WITHDRAWAL_REJECTIONS } from '@intercity/domain/withdrawals';
import { t } from '.';
import { isolated } from './format';

const READY_REASONS = [...DOCUMENT_REJECTIONS, ...TRANSFER_REJECTIONS, ...WITHDRAWAL_REJECTIONS];

/** Why an operator said no: a ready reason in the reader's language, or their own words. */
export function reasonText(reason: string): string {
  const ready = READY_REASONS.find((code) => code === reason);
  return ready ? t(`account.reasons.${ready}`) : isolated(reason);
}

export function transactionText({ type, purpose }: TransactionView): string {
  if (purpose === 'closed_account') return t('wallet.statement.givenUp');
  if (purpose === 'operator_refund') {
    return t(`wallet.statement.${type === 'refund' ? 'refundedByUs' : 'refundedByYou'}`);
  }
  if (type === 'earning' && (purpose === 'deposit' || purpose === 'claim')) {
    return t('wallet.statement.compensation');
  }
  // Only a claim is ever paid out of a deposit.
  const cause = type === 'payment' && purpose === 'deposit' ? 'claim' : purpose;
  return t(`wallet.statement.type.${type}`, { purpose: t(`wallet.statement.purpose.${cause}`) });
}
