import type { CaseFile } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { PersonLink } from '../../components/PersonLink';
import { Standing } from '../../components/Standing';
import { t } from '../../i18n';
import { Strikes } from '../users/Strikes';
import { SuspensionButton } from '../users/SuspensionButton';

interface CasePartyProps {
  file: CaseFile;
  party: CaseFile['parties'][number];
}

export const CaseParty = ({ file, party }: CasePartyProps): ReactNode => (
  <Card
    title={t(`cases.subjects.${file.subjectKind}.${party.isProvider ? 'provider' : 'customer'}`)}
    aside={
      <>
        {party.id === file.against?.id && <Badge tone="warning" label={t('cases.reported')} />}
        {party.id === file.reporter?.id && <Badge tone="info" label={t('cases.raisedIt')} />}
        <Standing user={party} />
      </>
    }
  >
    <div className="row spread">
      <PersonLink person={party} />
      <SuspensionButton user={party} />
    </div>
    <Fact label={t('cases.timesReported')}>{party.timesReported}</Fact>
    {party.isProvider && <Strikes userId={party.id} currentId={file.tripId ?? file.subjectId} />}
  </Card>
);
