import type { RentalDetails } from '@intercity/api-client';
import { mayDo, noShowReportedBy } from '@intercity/domain/rental-actions';
import {
  isUnderWay,
  otherRole,
  type RentalEnding,
  type RentalEvent,
} from '@intercity/domain/rentals';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { refreshEverything } from '../../api/queryClient';
import { reportRentalNoShow, useRental } from '../../api/rentals';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Fact';
import { Row } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { PersonLink } from '../../components/PersonLink';
import { Photo } from '../../components/Photo';
import { Screen } from '../../components/Screen';
import { Timeline } from '../../components/Timeline';
import { t } from '../../i18n';
import { carName } from '../../i18n/carText';
import { formatDateRange, formatDateTime } from '../../i18n/format';
import { planLines, whereaboutsLines } from '../../i18n/rentalLines';
import type { ScreenProps } from '../../navigation/screenTable';
import { SimilarCars } from '../Cars/SimilarCars';
import { ChatButton } from '../Chat/ChatButton';
import { ReportButton } from '../Operations/ReportButton';
import { RatePrompt } from '../Ratings/RatePrompt';
import { ComplaintButton } from './ComplaintButton';
import { LicencePill } from './LicencePill';
import { CancelButton } from './rental/CancelButton';
import { ClaimCard } from './rental/ClaimCard';
import { ExtensionCard } from './rental/ExtensionCard';
import { mainActionFor, onlyNeedsChat } from './rental/mainAction';
import { PhaseCard } from './rental/PhaseCard';
import { ReceiptCard } from './rental/ReceiptCard';
import { RentalMenu } from './rental/RentalMenu';
import type { SituationProps } from './situation';
import { WithRental } from './WithRental';

const RENTERS_OWN_DOING: RentalEnding[] = ['renter_cancelled', 'renter_absent'];

const RentalBody = ({
  rental,
  situation,
}: SituationProps & { rental: RentalDetails }): ReactNode => {
  const { id, status, ending, timeline } = rental;
  const { role } = situation;
  const other = otherRole(role);
  const wasAgreed = isUnderWay(rental) || timeline.some((entry) => entry.status === 'confirmed');
  const needsAnotherCar = role === 'renter' && ending && !RENTERS_OWN_DOING.includes(ending);
  const hasOpenClaim = rental.claim !== null && rental.claimBy !== null;
  const history = timeline.map((entry) => ({
    title: t(`rentals.events.${entry.status as RentalEvent}`),
    detail: formatDateTime(entry.at),
  }));
  const plan = (
    <Card>
      {role === 'renter' && rental.car.photoUrl && (
        <Photo fileUrl={rental.car.photoUrl} label="" style={styles.cover} />
      )}
      <Facts lines={[...planLines(rental), ...whereaboutsLines(rental)]} />
    </Card>
  );

  return (
    <>
      <PhaseCard situation={situation} />
      {rental.isCarDelayed && (
        <Callout tone="warning" icon="time" message={t('rentals.carDelayed')} />
      )}
      {needsAnotherCar && <SimilarCars carId={rental.carId} range={rental} />}
      <ExtensionCard situation={situation} />
      <ClaimCard situation={situation} />
      {status === 'returned' && !hasOpenClaim && (
        <RatePrompt deal={{ rentalId: id }} person={rental[other]} />
      )}
      {rental.endedAt && <ReceiptCard situation={situation} />}
      {status === 'active' && <RentalMenu situation={situation} />}
      {role === 'renter' && plan}
      <Card title={t(`rentals.roles.${other}`)}>
        <PersonLink person={rental[other]} />
        {role === 'owner' && !rental.endedAt && (
          <Row>
            <LicencePill rental={rental} />
          </Row>
        )}
        {wasAgreed && !onlyNeedsChat(situation) && <ChatButton kind="rental" id={id} />}
        {mayDo('report_no_show', situation) && (
          <ComplaintButton
            rentalId={id}
            reason={noShowReportedBy(role)}
            label={t(`rentals.noShow.${other}`)}
            onSend={(body) => reportRentalNoShow({ id, body })}
          />
        )}
      </Card>
      {role === 'owner' && plan}
      {status !== 'active' && <RentalMenu situation={situation} />}
      {!rental.endedAt && <ReceiptCard situation={situation} />}
      <Card title={t('rentals.history')}>
        <Timeline steps={history} />
      </Card>
      {mayDo('cancel', situation) && <CancelButton situation={situation} />}
      {wasAgreed && <ReportButton kind="rental" id={id} />}
    </>
  );
};

export const RentalScreen = ({ route: { params } }: ScreenProps<'Rental'>): ReactNode => {
  const query = useRental({ id: params.rentalId });
  return (
    <WithRental rentalId={params.rentalId}>
      {(situation) => (
        <Screen
          title={carName(situation.rental.car)}
          subtitle={formatDateRange(situation.rental)}
          onRefresh={refreshEverything}
          footer={mainActionFor(situation)}
        >
          <Loaded query={query}>
            {(rental) => <RentalBody rental={rental} situation={situation} />}
          </Loaded>
        </Screen>
      )}
    </WithRental>
  );
};

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.4 },
});
