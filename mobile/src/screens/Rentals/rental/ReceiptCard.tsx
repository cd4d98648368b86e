import { isUnderWay } from '@intercity/domain/rentals';
import type { ReactNode } from 'react';
import { useLaterRefund } from '../../../api/wallet';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Fact';
import { t } from '../../../i18n';
import { receiptLines } from '../../../i18n/rentalLines';
import type { SituationProps } from '../situation';
import { PrintButton } from '../summary/PrintButton';

export const ReceiptCard = ({ situation: { rental, role } }: SituationProps): ReactNode => {
  const laterRefund = useLaterRefund(rental.paid > 0 ? [rental.id] : []);
  return (
    <Card title={t('rentals.receipt')}>
      <Facts lines={receiptLines(rental, role, laterRefund)} />
      {(isUnderWay(rental) || rental.status === 'returned') && (
        <PrintButton summary={{ rental, role, laterRefund }} />
      )}
    </Card>
  );
};
