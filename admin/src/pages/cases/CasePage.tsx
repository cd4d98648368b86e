import type { CaseFile } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { send } from '../../api/client';
import { useAnswer } from '../../api/queries';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/Dialog';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ReasonForm } from '../../components/ReasonForm';
import { formatDateTime, t } from '../../i18n';
import { CaseChat } from './CaseChat';
import { CaseParty } from './CaseParty';
import { CasePayments } from './CasePayments';
import { CasePositions } from './CasePositions';
import { CaseSubject } from './CaseSubject';
import { CaseBadges } from './CaseTable';
import { RentalCase } from './RentalCase';

const ResolveButton = ({ id, kind }: CaseFile): ReactNode => {
  const navigate = useNavigate();
  return (
    <DialogButton variant="primary" label={t('cases.resolve')}>
      {() => (
        <ReasonForm
          label={t('cases.resolve')}
          question={t('cases.resolution')}
          hint={t(kind === 'report' ? 'cases.reporterReads' : 'common.operatorsRead')}
          onSubmit={(resolution) =>
            send('resolveCase', { id, body: { resolution } }).then(() => navigate('/cases'))
          }
        />
      )}
    </DialogButton>
  );
};

const CaseDetails = ({ file }: { file: CaseFile }): ReactNode => (
  <Page
    title={t(`cases.reasons.${file.reason}`)}
    tools={
      <>
        <small>{formatDateTime(file.createdAt)}</small>
        <CaseBadges {...file} />
        {file.status === 'open' && file.kind !== 'dispute' && <ResolveButton {...file} />}
      </>
    }
  >
    {file.resolvedAt && (
      <Card title={t('cases.resolution')} aside={<small>{formatDateTime(file.resolvedAt)}</small>}>
        <p>
          <bdi>{file.resolution}</bdi>
        </p>
        <small>{file.resolvedBy ?? t('cases.settledByParties')}</small>
      </Card>
    )}
    {file.kind === 'report' && file.note && (
      <Card title={t('cases.note')}>
        <p dir="auto">{file.note}</p>
      </Card>
    )}
    {file.subjectKind === 'rental' && <RentalCase rentalId={file.subjectId} />}
    <div className="columns">
      <div className="stack">
        {file.tripId && <CasePositions file={file} tripId={file.tripId} />}
        <CaseChat file={file} />
      </div>
      <div className="stack">
        {file.subjectKind !== 'rental' && <CaseSubject file={file} />}
        {file.subjectKind !== 'trip' && <CasePayments file={file} />}
        {file.parties.map((party) => (
          <CaseParty key={party.id} file={file} party={party} />
        ))}
      </div>
    </div>
  </Page>
);

export const CasePage = (): ReactNode => {
  const { id = '' } = useParams();
  return (
    <Loaded query={useAnswer('getCase', { id })}>{(file) => <CaseDetails file={file} />}</Loaded>
  );
};
