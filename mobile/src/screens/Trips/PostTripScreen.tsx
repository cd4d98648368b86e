import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { readDate } from '@intercity/domain/input';
import { cityOf } from '@intercity/domain/places';
import { ifValid } from '@intercity/domain/refusal';
import { type ReactNode, useEffect, useState } from 'react';
import { useMe } from '../../api/account';
import { postTrip, useTrip } from '../../api/trips';
import { ActionButton } from '../../components/ActionButton';
import { confirm } from '../../components/ConfirmModal';
import { IconButton } from '../../components/IconButton';
import { LoadedScreen } from '../../components/LoadedScreen';
import { showToast } from '../../components/Toasts';
import { useAutosave } from '../../hooks/useAutosave';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { createAccountStore } from '../../storage/accountStore';
import { PauseNotice } from './PauseNotice';
import { BLANK_DRAFT, departuresIn, draftLike, type TripDraft } from './post/draft';
import type { Step } from './post/steps';
import { TripFlow } from './post/TripFlow';
import { useTripForm } from './post/useTripForm';

type Props = ScreenProps<'PostTrip'>;

interface Progress {
  draft: TripDraft;
  trail: Step[];
}

/** `source` tells which route or earlier trip the draft began from, if any. */
const unfinished = createAccountStore<{ saved?: Progress & { source: string } }>('tripDraft', {});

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

const Posting = ({ route, navigation, fresh }: Props & { fresh: Progress }): ReactNode => {
  const source = sourceOf(route.params);
  const [start] = useState(() => {
    const { saved } = unfinished.getState();
    return saved && (source === '' || source === saved.source) ? saved : fresh;
  });
  const form = useTripForm({ ...BLANK_DRAFT, ...start.draft });
  const [trail, setTrail] = useState(start.trail);

  useAutosave({ source, draft: form.values, trail }, (saved) => {
    if (form.isDirty || trail !== start.trail) unfinished.setState({ saved });
  });

  const startOver = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('trips.post.startOver'),
      message: t('common.discard.message'),
      confirmLabel: t('trips.post.startOver'),
      isDestructive: true,
    });
    if (!isSure) return;
    unfinished.setState({ saved: undefined });
    navigation.replace('PostTrip');
  };

  const isSingle = !form.values.returnAt && !form.values.repeat;
  const trips = t('trips.count', { count: ifValid(() => departuresIn(form.values).length) ?? 1 });
  const post = (): Promise<void> =>
    form.submit(async (body) => {
      await postTrip({ body });
      unfinished.setState({ saved: undefined });
      showToast(isSingle ? t('trips.post.posted') : t('trips.post.postedAll', { trips }));
      navigation.popTo('MyTrips', { role: 'driving', when: 'upcoming' });
    });

  return (
    <TripFlow
      title={t('trips.post.title')}
      actions={
        form.values.originPlaceId !== '' && (
          <IconButton icon="trash-outline" label={t('trips.post.startOver')} onPress={startOver} />
        )
      }
      form={form}
      trail={trail}
      onTrailChange={setTrail}
      asksDeparture={trail[0] === 'review'}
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
  <LoadedScreen title={t('trips.post.title')} query={useTrip({ id: tripId })}>
    {(trip) => (
      <Posting {...screen} fresh={{ draft: draftLike(trip, new Date()), trail: ['review'] }} />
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
  return <Posting {...screen} fresh={{ draft: draftFor(route.params), trail: ['route'] }} />;
};
