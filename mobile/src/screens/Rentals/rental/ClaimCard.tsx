import { mayDo } from '@intercity/domain/rental-actions';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Fact, Facts } from '../../../components/Fact';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { UserText } from '../../../components/UserText';
import { t } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';
import { claimLines } from '../../../i18n/rentalLines';
import { EvidencePhotos } from '../EvidencePhotos';
import type { SituationProps } from '../situation';
import { ReleaseButton } from './ReleaseButton';

export const ClaimCard = ({ situation }: SituationProps): ReactNode => {
  const { rental } = situation;
  const { claim, claimBy } = rental;
  if (!claim) return null;
  return (
    <Card title={t('rentals.claim.title')}>
      {claim.status !== 'pending' && (
        <Row>
          <Pill label={t(`rentals.claim.statuses.${claim.status}`)} />
        </Row>
      )}
      <Facts lines={claimLines(claim)} />
      {!claimBy && <Fact label={t('rentals.money.claim')} value={formatMoney(claim.paid)} />}
      {claim.note !== '' && <UserText>{claim.note}</UserText>}
      <EvidencePhotos fileUrls={claim.photoUrls} />
      {mayDo('release_deposit', situation) && (
        <ReleaseButton
          compact
          rental={rental}
          variant="secondary"
          label={t('rentals.claim.withdraw')}
        />
      )}
    </Card>
  );
};
