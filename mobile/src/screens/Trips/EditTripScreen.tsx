import type { TripView } from '@intercity/api-client';
import { isAwaitingStart } from '@intercity/domain/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../api/account';
import { updateTrip, useDrivenTrip } from '../../api/trips';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { useSteps } from '../../components/steps/useSteps';
import { showToast } from '../../components/Toasts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { usePassengers } from './manage/usePassengers';
import { draftOf, textOf } from './post/draft';
import { FIELDS_OF_STEP } from './post/steps';
import { TripFlow } from './post/TripFlow';
import { useTripForm } from './post/useTripForm';

const Editing = ({ trip }: { trip: TripView }): ReactNode => {
  const navigation = useNavigation();
  const posted = draftOf(trip);
  const postedDeparture = textOf(posted.departAt);
  const form = useTripForm(posted, postedDeparture);
  const steps = useSteps(form, FIELDS_OF_STEP, ['review']);
  const { requests, aboard } = usePassengers(trip.id);
  const hasBookings = requests.length + aboard.length > 0;
  const allowLeaving = useLeaveGuard(form.isDirty);

  const save = (): Promise<void> =>
    form.submit(async (offer) => {
      const departAt = offer.departAt === postedDeparture ? undefined : offer.departAt;
      await updateTrip({ id: trip.id, body: { ...offer, departAt } });
      showToast(t('common.saved'));
      allowLeaving();
      navigation.goBack();
    });

  return (
    <TripFlow
      isEditing
      title={t('trips.manage.edit')}
      form={form}
      hasBookings={hasBookings}
      steps={steps}
      submitButton={<ActionButton label={t('common.save')} onPress={save} />}
    >
      {hasBookings && steps.current === 'review' && (
        <Callout tone="warning" message={t('trips.manage.editWarning')} />
      )}
    </TripFlow>
  );
};

/** A link can lead here after the trip has started, or from another account. */
const EditingIfAllowed = ({ trip }: { trip: TripView }): ReactNode =>
  useMe().id === trip.driverId && isAwaitingStart(trip.status) ? (
    <Editing trip={trip} />
  ) : (
    <Screen title={t('trips.manage.edit')}>
      <Callout tone="neutral" icon="lock-closed" message={t('trips.manage.notEditable')} />
    </Screen>
  );

export const EditTripScreen = ({ route }: ScreenProps<'EditTrip'>): ReactNode => (
  <LoadedScreen title={t('trips.manage.edit')} query={useDrivenTrip(route.params.tripId)}>
    {(trip) => <EditingIfAllowed trip={trip} />}
  </LoadedScreen>
);
