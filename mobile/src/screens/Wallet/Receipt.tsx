import type { TopUpView, WithdrawalView } from '@intercity/api-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Divider, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { RejectionReason } from '../../components/RejectionReason';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import type { Tone } from '../../theme/accent';
import { BigAmount } from './BigAmount';

interface ReceiptProps extends PropsWithChildren {
  of: TopUpView | WithdrawalView;
  status: string;
  tone: Tone;
}

export const Receipt = ({ of, status, tone, children }: ReceiptProps): ReactNode => (
  <Card>
    <Row>
      <Pill tone={tone} label={status} />
    </Row>
    <BigAmount label={t('wallet.amount')} amount={of.amount} />
    <RejectionReason reason={of.reason} />
    <Divider />
    <Fact label={t('wallet.date')} value={formatDateTime(of.createdAt)} />
    {children}
  </Card>
);
