import type { JobView, ServiceRequestDetails } from '@intercity/api-client';
import { afterFee, FEE_PERCENT, toPiastres } from '@intercity/domain/money';
import { jobCancellation, type JobRole } from '@intercity/domain/service-jobs';
import type { ReactNode } from 'react';
import {
  cancelServiceRequest,
  completeServiceRequest,
  markJobDelivered,
} from '../../../api/services';
import { ActionButton } from '../../../components/ActionButton';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { PersonLink } from '../../../components/PersonLink';
import { Text } from '../../../components/Text';
import { useNow, useToday } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { formatMoney, formatPounds } from '../../../i18n/format';
import { ChatButton } from '../../Chat/ChatButton';
import { ReportButton } from '../../Operations/ReportButton';

interface JobProps {
  request: ServiceRequestDetails;
  job: JobView;
  role: JobRole;
}

const FinishButton = ({ request: { id, date }, job: { price }, role }: JobProps): ReactNode => {
  const isEarly = useToday() < date && role === 'driver';
  const label = t(`services.finish.${role}.label`);
  return (
    <ActionButton
      label={label}
      asks={{
        title: t(`services.finish.${role}.title`),
        message: t(`services.finish.${role}.message`, { price }),
        confirmLabel: label,
      }}
      onPress={() => (role === 'driver' ? markJobDelivered : completeServiceRequest)({ id })}
      disabledReason={isEarly ? t('errors.JOB_NOT_DUE_YET', { date }) : undefined}
    />
  );
};

const CancelButton = ({ request: { id, date }, job: { price }, role }: JobProps): ReactNode => {
  const label = t('services.cancelJob.label');
  const { refund } = jobCancellation({ date, price }, role, useNow());
  return (
    <ActionButton
      variant="danger"
      label={label}
      asks={{
        title: t('services.cancelJob.title'),
        message: t(`services.cancelJob.${role}`, { refund, price }),
        confirmLabel: label,
        isDestructive: true,
      }}
      onPress={() => cancelServiceRequest({ id, body: { expectedRefund: refund } })}
    />
  );
};

export const JobProgress = (props: JobProps): ReactNode => {
  const { request, job, role } = props;
  const isActive = request.status === 'accepted';
  const stage = job.deliveredAt ? 'delivered' : 'agreed';
  return (
    <>
      <Card>
        {role === 'requester' && <PersonLink person={job.driver} />}
        <Fact isTotal label={t('services.job.price')} value={formatPounds(job.price)} />
        {job.refund ? (
          <Fact label={t('services.job.refund')} value={formatMoney(job.refund)} />
        ) : null}
        {role === 'driver' && !job.refund && (
          <Text variant="caption">
            {t('services.offer.earning', {
              earning: afterFee(toPiastres(job.price)),
              fee: FEE_PERCENT,
            })}
          </Text>
        )}
        {job.dueAt && (
          <Callout message={t(`services.job.${stage}.${role}`, { dueAt: job.dueAt })} />
        )}
      </Card>
      {isActive && (role === 'requester' || !job.deliveredAt) && <FinishButton {...props} />}
      <ChatButton kind="service_request" id={request.id} />
      {isActive && !job.deliveredAt && <CancelButton {...props} />}
      <ReportButton kind="service_request" id={request.id} />
    </>
  );
};
