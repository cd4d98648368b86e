import type { RentalView } from '@intercity/api-client';
import { mayDo } from '@intercity/domain/rental-actions';
import {
  inspectionsOf,
  mustSeeLicence,
  openInspectionOf,
  readLicenceSeen,
  type StagedInspection,
} from '@intercity/domain/rental-inspections';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { refreshEverything } from '../../api/queryClient';
import { confirmInspection, disputeInspection } from '../../api/rentals';
import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Facts } from '../../components/Fact';
import { Heading } from '../../components/Heading';
import { Toggle } from '../../components/inputs/Toggle';
import { Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { carName } from '../../i18n/carText';
import { inspectionLines, usageLines } from '../../i18n/rentalLines';
import type { ScreenProps } from '../../navigation/screenTable';
import { ComplaintButton } from './ComplaintButton';
import { EvidencePhotos } from './EvidencePhotos';
import type { RentalSituation, SituationProps } from './situation';
import { backToRental, WithRental } from './WithRental';

const STATUS_TONES = { pending: 'warning', confirmed: 'success', disputed: 'danger' } as const;

const RecordHeading = ({ stage, inspection: { status } }: StagedInspection): ReactNode => (
  <>
    <Heading>{t(`rentals.stages.${stage}.name`)}</Heading>
    <Pill tone={STATUS_TONES[status]} label={t(`rentals.condition.statuses.${status}`)} />
  </>
);

const OnlyRecord = (record: StagedInspection): ReactNode => (
  <Stack grow>
    <Row spread wrap>
      <RecordHeading {...record} />
    </Row>
    <Facts lines={inspectionLines(record.inspection)} />
  </Stack>
);

const RecordColumn = (record: StagedInspection): ReactNode => (
  <Stack gap="sm" align="flex-start" grow>
    <RecordHeading {...record} />
    {inspectionLines(record.inspection).map(({ label, value }) => (
      <Stack key={label} gap="none" accessible role="group" aria-label={`${label}: ${value}`}>
        <Text variant="caption">{label}</Text>
        <Text variant="label">{value}</Text>
      </Stack>
    ))}
  </Stack>
);

const SideBySide = ({ rental }: { rental: RentalView }): ReactNode => {
  const [records, usage] = [inspectionsOf(rental), usageLines(rental)];
  if (records.length === 0) {
    return (
      <EmptyState title={t('rentals.condition.none')} message={t('rentals.condition.noneHint')} />
    );
  }
  const Readings = records.length === 1 ? OnlyRecord : RecordColumn;
  return (
    <>
      <Card>
        <Row gap="md" align="flex-start">
          {records.map((record) => (
            <Readings key={record.stage} {...record} />
          ))}
        </Row>
        {usage.length > 0 && <Facts lines={usage} />}
      </Card>
      <Row align="flex-start">
        {records.map(({ stage, inspection }) => (
          <Stack key={stage} gap="sm" grow>
            <Text variant="label" tone="muted">
              {t(`rentals.stages.${stage}.photos`)}
            </Text>
            <EvidencePhotos fileUrls={inspection.photoUrls} inColumn={records.length > 1} />
          </Stack>
        ))}
      </Row>
    </>
  );
};

const Verdict = ({
  situation,
  stage,
  inspection,
}: SituationProps & StagedInspection): ReactNode => {
  const { rental, role } = situation;
  const [{ id }, inspectionId] = [rental, inspection.id];
  const navigation = useNavigation();
  const leave = (): void => navigation.dispatch(backToRental(id));
  const asksForLicence = mustSeeLicence(rental, role, rental.renter);
  const form = useForm(
    { licenceSeen: false },
    { licenceSeen: (isSeen) => asksForLicence && readLicenceSeen(isSeen) },
  );
  const agree = useAction(() =>
    form.submit((check) => confirmInspection({ id, body: { inspectionId, ...check } }).then(leave)),
  );

  return (
    <>
      {asksForLicence && (
        <Toggle {...form.bind('licenceSeen')} label={t('rentals.licence.confirm')} />
      )}
      <Text variant="caption">
        {t(`rentals.stages.${stage}.effect`, { amount: rental.amount })}
      </Text>
      <ActionRow buttons={[{ label: t(`rentals.stages.${stage}.confirm`), action: agree }]}>
        {mayDo('dispute_inspection', situation) && (
          <ComplaintButton
            rentalId={id}
            reason={`${stage}_disputed`}
            label={t('rentals.dispute')}
            onSend={(complaint) =>
              disputeInspection({ id, body: { inspectionId, ...complaint } }).then(leave)
            }
          />
        )}
      </ActionRow>
    </>
  );
};

export const ConditionScreen = ({
  route,
  navigation,
}: ScreenProps<'RentalCondition'>): ReactNode => {
  const { rentalId } = route.params;
  const footerFor = (situation: RentalSituation): ReactNode => {
    const open = openInspectionOf(situation.rental);
    if (open && mayDo('confirm_inspection', situation))
      return <Verdict situation={situation} {...open} />;
    return (
      open &&
      mayDo('inspect', situation) && (
        <Button
          variant="secondary"
          label={t('rentals.condition.correct')}
          onPress={() => navigation.navigate('RentalInspection', { rentalId })}
        />
      )
    );
  };
  return (
    <WithRental rentalId={rentalId}>
      {(situation) => (
        <Screen
          title={t('rentals.condition.title')}
          subtitle={carName(situation.rental.car)}
          onRefresh={refreshEverything}
          footer={footerFor(situation)}
        >
          <SideBySide rental={situation.rental} />
        </Screen>
      )}
    </WithRental>
  );
};
