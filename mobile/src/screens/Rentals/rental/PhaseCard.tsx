import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { Stack } from '../../../components/Layout';
import { useReveal } from '../../../components/reveal';
import { Text } from '../../../components/Text';
import { UserText } from '../../../components/UserText';
import { t } from '../../../i18n';
import { EvidencePhotos } from '../EvidencePhotos';
import { phaseOf, type SituationProps } from '../situation';

const OpenDisputes = ({ situation: { rental } }: SituationProps): ReactNode =>
  rental.disputes.map((reason) => {
    const complaint = rental.complaints.find((made) => made.reason === reason);
    return (
      <Stack key={reason} gap="xs">
        <Text variant="strong">{t(`rentals.events.${reason}`)}</Text>
        {complaint && (
          <>
            <Text tone="muted">{t(`rentals.complaint.by.${complaint.by}`)}</Text>
            <UserText>{complaint.note}</UserText>
            <EvidencePhotos fileUrls={complaint.photoUrls} />
          </>
        )}
      </Stack>
    );
  });

/** Where the rental stands, and what happens next. It scrolls into view whenever that changes. */
export const PhaseCard = ({ situation }: SituationProps): ReactNode => {
  const { resolution } = situation.rental;
  const { name, tone, at = '' } = phaseOf(situation);
  const [view, reveal] = useReveal();
  useEffect(() => reveal(), [name, reveal]);

  return (
    <View ref={view} collapsable={false}>
      <Card tone={tone}>
        <Stack gap="xs" aria-live="polite">
          <Heading tone={tone}>{t(`rentals.phases.${name}.title`)}</Heading>
          <Text>{t(`rentals.phases.${name}.${situation.role}`, { at })}</Text>
        </Stack>
        <OpenDisputes situation={situation} />
        {resolution !== null && name !== 'disputed' && (
          <Callout tone="neutral" message={t('rentals.resolution')}>
            <UserText>{resolution}</UserText>
          </Callout>
        )}
      </Card>
    </View>
  );
};
