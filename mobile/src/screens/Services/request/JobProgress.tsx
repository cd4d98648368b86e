import { jobCancellation } from '@intercity/domain/service-jobs';
import type { ReactNode } from 'react';
import {
  cancelServiceRequest,
  completeServiceRequest,
  markJobDelivered,
} from '../../../api/services';
import { ActionButton } from '../../../components/ActionButton';
import { Callout } from '../../../components/Callout';
import { useNow, useToday } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { ChatButton } from '../../Chat/ChatButton';
import { ReportButton } from '../../Operations/ReportButton';
import { type JobProps, JobReceipt } from './JobReceipt';
import { RequestPage } from './RequestPage';

const FinishButton = ({ request: { id, date }, job: { price }, role }: JobProps): ReactNode => {
  const isEarly = useToday() < date;
  const label = t(`services.finish.${role}.label`);
  return (
    <ActionButton
      variant={isEarly ? 'secondary' : 'primary'}
      label={label}
      asks={{
        title: t(`services.finish.${role}.title`),
        message: t(`services.finish.${role}.message`, { price }),
        confirmLabel: label,
      }}
      onPress={() => (role === 'driver' ? markJobDelivered : completeServiceRequest)({ id })}
      disabledReason={
        isEarly && role === 'driver' ? t('errors.JOB_NOT_DUE_YET', { date }) : undefined
      }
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
  const chat = <ChatButton kind="service_request" id={request.id} />;
  const finish = isActive && (role === 'requester' || !job.deliveredAt) && (
    <FinishButton {...props} />
  );
  // Until the day comes, the two have an address and an hour to agree on.
  const [main, other] = useToday() < request.date ? [chat, finish] : [finish, chat];
  return (
    <RequestPage request={request} footer={main}>
      {job.dueAt && <Callout message={t(`services.job.${stage}.${role}`, { dueAt: job.dueAt })} />}
      <JobReceipt {...props} />
      {other}
      {isActive && !job.deliveredAt && <CancelButton {...props} />}
      <ReportButton kind="service_request" id={request.id} />
    </RequestPage>
  );
};
