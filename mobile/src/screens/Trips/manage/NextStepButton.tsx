import type { TripView } from '@intercity/api-client';
import { assertStartIsOpen, hasTripEnded, isEarlyStart } from '@intercity/domain/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { completeTrip, startTrip } from '../../../api/trips';
import { ActionButton } from '../../../components/ActionButton';
import { confirm } from '../../../components/ConfirmModal';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { askForLocation } from '../../../location/askForLocation';
import { PostAgainButton } from './PostAgainButton';

async function agreesToStart({ departAt }: TripView): Promise<boolean> {
  // A denied permission is explained before any other reason.
  if (!(await askForLocation())) return false;
  assertStartIsOpen(new Date(departAt), new Date());
  if (!isEarlyStart(new Date(departAt), new Date())) return true;
  return confirm({
    title: t('trips.manage.earlyStartTitle'),
    message: t('trips.manage.earlyStart', { departAt }),
    confirmLabel: t('trips.manage.start'),
  });
}

async function agreesToComplete({ arriveAt }: TripView): Promise<boolean> {
  if (new Date() >= new Date(arriveAt)) return true;
  return confirm({
    title: t('trips.manage.earlyEndTitle'),
    message: t('trips.manage.earlyEnd'),
    confirmLabel: t('trips.manage.complete'),
  });
}

const STEPS = {
  start: { icon: 'navigate', agrees: agreesToStart, send: startTrip },
  complete: { icon: 'flag', agrees: agreesToComplete, send: completeTrip },
} as const;

/** Start, then Complete, then Post again. */
export const NextStepButton = ({
  trip,
  compact,
}: {
  trip: TripView;
  compact?: boolean;
}): ReactNode => {
  const navigation = useNavigation();
  const isEarly = isEarlyStart(new Date(trip.departAt), useNow());
  if (hasTripEnded(trip.status)) return <PostAgainButton tripId={trip.id} compact={compact} />;

  const step = trip.status === 'started' ? 'complete' : 'start';
  const { icon, agrees, send } = STEPS[step];
  const proceed = async (): Promise<void> => {
    if (!(await agrees(trip))) return;
    await send({ id: trip.id });
    // The live map comes next after a start, and the earnings and ratings after the end.
    navigation.navigate('DriverTrip', { tripId: trip.id }, { pop: true });
  };
  return (
    <ActionButton
      compact={compact}
      variant={step === 'start' && isEarly ? 'secondary' : 'primary'}
      icon={icon}
      label={t(`trips.manage.${step}`)}
      onPress={proceed}
    />
  );
};
