import { EMERGENCY_NUMBER } from '@intercity/domain/tracking';
import type { ReactNode } from 'react';
import { useSosAlerts } from '../../api/sosQueue';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { t } from '../../i18n';
import { callForHelp } from '../../location/sos';

const TONES = { waiting: 'warning', delivered: 'success', refused: 'danger' } as const;

export const SosButton = ({ tripId }: { tripId: string }): ReactNode => (
  <Button
    grow
    variant="danger"
    icon="call"
    label={t('tracking.sos.call', { number: EMERGENCY_NUMBER })}
    onPress={() => callForHelp(tripId)}
  />
);

export const SosStatus = ({ tripId }: { tripId: string }): ReactNode => {
  const state = useSosAlerts((alerts) => alerts[tripId]?.state);
  if (!state) return null;
  const message = t(`tracking.sos.${state}`, { number: EMERGENCY_NUMBER });
  return <Callout tone={TONES[state]} icon="shield" message={message} />;
};
