import { requestForegroundPermissionsAsync } from 'expo-location';
import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { t } from '../../i18n';
import { askForLocation } from '../../location/askForLocation';
import { resumeTracking, useIsTrackingBlocked } from '../../location/tracking';

async function allow(): Promise<void> {
  if (await askForLocation()) await resumeTracking();
}

/** A passenger is asked now, so that no prompt stands between an SOS and their position. */
export const LocationNotice = ({ isDriver }: { isDriver: boolean }): ReactNode => {
  const isBlocked = useIsTrackingBlocked();
  useEffect(() => {
    if (!isDriver) void requestForegroundPermissionsAsync();
  }, [isDriver]);

  return (
    isDriver &&
    isBlocked && (
      <Callout tone="danger" icon="location" message={t('tracking.blocked.message')}>
        <Button compact label={t('tracking.blocked.allow')} onPress={allow} />
      </Callout>
    )
  );
};
