import type { JobView } from '@intercity/api-client';
import { afterFee, FEE_PERCENT, feeOn, piastres, toPiastres } from '@intercity/domain/money';
import type { JobRole } from '@intercity/domain/service-jobs';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Fact, Facts } from '../../../components/Fact';
import { ReceiptTotal } from '../../../components/ReceiptTotal';
import { t } from '../../../i18n';
import { formatPounds } from '../../../i18n/format';
import { deductionIfAny, linesOf, totalLine } from '../../../i18n/lines';
import type { RequestProps } from './RequestPage';

export interface JobProps extends RequestProps {
  job: JobView;
  role: JobRole;
}

export const JobReceipt = ({ request: { id, status }, job, role }: JobProps): ReactNode => {
  const refund = job.refund ?? 0;
  const payment = piastres(toPiastres(job.price) - refund);
  const isDriver = role === 'driver';
  const amount = isDriver ? afterFee(payment) : payment;
  return (
    <Card>
      <Facts
        lines={linesOf(
          [t('services.job.price'), formatPounds(job.price)],
          [t('services.job.refund'), deductionIfAny(refund)],
          [
            t('rentals.money.fee', { percent: FEE_PERCENT }),
            isDriver && deductionIfAny(feeOn(payment)),
          ],
        )}
      />
      {status === 'accepted' ? (
        <Fact {...totalLine(t(`rentals.money.${isDriver ? 'willEarn' : 'held'}`), amount)} />
      ) : (
        <ReceiptTotal
          dealIds={[id]}
          label={t(`rentals.money.${isDriver ? 'earned' : 'paid'}`)}
          amount={amount}
        />
      )}
    </Card>
  );
};
