import type { ReactNode } from 'react';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { phaseOf, type SituationProps } from '../situation';

/** Where the rental stands, and what happens next. */
export const PhaseCard = ({ situation }: SituationProps): ReactNode => {
  const { disputes, resolution } = situation.rental;
  const { name, tone, at = '' } = phaseOf(situation);
  return (
    <Card tone={tone}>
      <Stack gap="xs" aria-live="polite">
        <Text role="heading" aria-level={2} variant="heading" tone={tone}>
          {t(`rentals.phases.${name}.title`)}
        </Text>
        {disputes.map((reason) => (
          <Text key={reason} variant="strong">
            {t(`rentals.events.${reason}`)}
          </Text>
        ))}
        <Text>{t(`rentals.phases.${name}.${situation.role}`, { at })}</Text>
      </Stack>
      {resolution !== null && (
        <Callout tone="neutral" icon="scale" message={t('rentals.resolution', { resolution })} />
      )}
    </Card>
  );
};
