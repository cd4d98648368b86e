import type { Piastres } from '@intercity/domain/money';
import type { ReactNode } from 'react';
import { useLaterRefund } from '../api/wallet';
import { settledLines } from '../i18n/lines';
import { Facts } from './Fact';

interface ReceiptTotalProps {
  dealIds: string[];
  label: string;
  /** What the reader paid or earned when the deals ended. */
  amount: Piastres;
}

/** The last line of a receipt, after any refund that an operator has made since. */
export const ReceiptTotal = ({ dealIds, label, amount }: ReceiptTotalProps): ReactNode => (
  <Facts lines={settledLines(label, amount, useLaterRefund(dealIds))} />
);
