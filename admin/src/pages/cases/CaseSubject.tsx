import type { CaseFile } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { formatDate, formatDateTime, formatMoney, formatPlace, t } from '../../i18n';

const MILESTONES = ['accepted', 'changed', 'started', 'completed', 'done', 'cancelled'] as const;

export const CaseSubject = ({ file }: { file: CaseFile }): ReactNode => {
  const { placeIds, startsAt, endsAt, description, plate, amount, timeline } = file.subject;
  return (
    <Card title={t(`cases.subjects.${file.subjectKind}.name`)}>
      <Fact label={t('cases.where')}>{placeIds.map(formatPlace).join(' – ')}</Fact>
      <Fact label={t('cases.starts')}>
        {endsAt ? formatDateTime(startsAt) : formatDate(startsAt)}
      </Fact>
      {endsAt && <Fact label={t('cases.ends')}>{formatDateTime(endsAt)}</Fact>}
      <Fact label={t(file.subjectKind === 'service_request' ? 'cases.load' : 'cases.car')}>
        <bdi>{description}</bdi>
      </Fact>
      {plate && (
        <Fact label={t('cases.plate')}>
          <bdi>{plate}</bdi>
        </Fact>
      )}
      {amount !== null && <Fact label={t('common.amount')}>{formatMoney(amount)}</Fact>}
      {timeline.map(({ status, at }, index) => {
        const milestone = MILESTONES.find((known) => known === status);
        return (
          milestone && (
            <Fact key={index} label={t(`cases.milestones.${milestone}`)}>
              {formatDateTime(at)}
            </Fact>
          )
        );
      })}
    </Card>
  );
};
