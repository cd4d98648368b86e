import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { readDate } from '@intercity/domain/input';
import { cityOf } from '@intercity/domain/places';
import { ifValid } from '@intercity/domain/refusal';
import { type ReactNode, useEffect } from 'react';
import { useMe } from '../../api/account';
import { postTrip, useDrivenTrip } from '../../api/trips';
import { ActionButton } from '../../components/ActionButton';
import { LoadedScreen } from '../../components/LoadedScreen';
import { DiscardDraftButton } from '../../components/steps/DiscardDraftButton';
import { type StepDraft, useResumedDraft } from '../../components/steps/useResumedDraft';
import { useSteps } from '../../components/steps/useSteps';
import { showToast } from '../../components/Toasts';
import { discardDraft, useDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { PauseNotice } from './PauseNotice';
import { BLANK_DRAFT, departuresIn, draftLike, type TripDraft } from './post/draft';
import { FIELDS_OF_STEP, type Step } from './post/steps';
import { TripFlow } from './post/TripFlow';
import { useTripForm } from './post/useTripForm';

type Props = ScreenProps<'PostTrip'>;

const TRIP_DRAFT = 'trip';

function sourceOf({
  originPlaceId,
  destPlaceId,
  date,
  likeTripId,
}: Props['route']['params'] = {}): string {
  return [originPlaceId, destPlaceId, date, likeTripId].filter(Boolean).join();
}

function draftFor({ originPlaceId, destPlaceId, date }: Props['route']['params'] = {}): TripDraft {
  // A search may name a whole governorate, which a trip cannot.
  const cityOrNothing = (placeId = ''): string => ifValid(() => cityOf(placeId).id) ?? '';
  return {
    ...BLANK_DRAFT,
    originPlaceId: cityOrNothing(originPlaceId),
    destPlaceId: cityOrNothing(destPlaceId),
    departAt: {
      date: ifValid(() => readDate(date)) ?? addDays(cairoDate(new Date()), 1),
      time: '',
    },
  };
}

const Posting = ({
  route,
  navigation,
  fresh,
}: Props & { fresh: StepDraft<TripDraft, Step> }): ReactNode => {
  const start = useResumedDraft(TRIP_DRAFT, { ...fresh, source: sourceOf(route.params) });
  const form = useTripForm(start.values);
  const steps = useSteps(form, FIELDS_OF_STEP, start.trail);
  useDraft(TRIP_DRAFT, { values: { ...start, values: form.values, trail: steps.trail } });

  const isSingle = !form.values.returnAt && !form.values.repeat;
  const trips = t('trips.count', { count: ifValid(() => departuresIn(form.values).length) ?? 1 });
  const post = (): Promise<void> =>
    form.submit(async (body) => {
      await postTrip({ body });
      discardDraft(TRIP_DRAFT);
      showToast(isSingle ? t('trips.post.posted') : t('trips.post.postedAll', { trips }));
      navigation.popTo('MyTrips', { role: 'driving', when: 'upcoming' });
    });

  return (
    <TripFlow
      title={t('trips.post.title')}
      actions={
        <DiscardDraftButton
          label={t('trips.post.discard')}
          draftKey={TRIP_DRAFT}
          source={start.source}
          onDiscarded={() => navigation.replace('PostTrip')}
        />
      }
      form={form}
      steps={steps}
      submitButton={
        <ActionButton
          label={t(isSingle ? 'trips.post.publish' : 'trips.post.publishAll')}
          onPress={post}
        />
      }
    >
      <PauseNotice />
    </TripFlow>
  );
};

const PostingAgain = ({ tripId, ...screen }: Props & { tripId: string }): ReactNode => (
  <LoadedScreen title={t('trips.post.title')} query={useDrivenTrip(tripId)}>
    {(trip) => (
      <Posting {...screen} fresh={{ values: draftLike(trip, new Date()), trail: ['review'] }} />
    )}
  </LoadedScreen>
);

export const PostTripScreen = (screen: Props): ReactNode => {
  const { navigation, route } = screen;
  const { driverVerified } = useMe();
  useEffect(() => {
    if (!driverVerified) navigation.replace('Verification', { goal: 'drive' });
  }, [driverVerified, navigation]);

  if (!driverVerified) return null;
  if (route.params?.likeTripId)
    return <PostingAgain {...screen} tripId={route.params.likeTripId} />;
  return <Posting {...screen} fresh={{ values: draftFor(route.params), trail: ['route'] }} />;
};
