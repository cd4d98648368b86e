import { ifValid } from '@intercity/domain/refusal';
import { placeIdsOf } from '@intercity/domain/trip-route';
import type { PropsWithChildren, ReactNode } from 'react';
import { useVehicles } from '../../../api/vehicles';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Heading } from '../../../components/Heading';
import { IconButton } from '../../../components/IconButton';
import { Field } from '../../../components/inputs/Field';
import { Row } from '../../../components/Layout';
import { RouteMap } from '../../../components/map/RouteMap';
import { StopList } from '../../../components/trips/StopList';
import { TripRules } from '../../../components/trips/TripRules';
import { VehicleSummary } from '../../../components/trips/VehicleSummary';
import { t } from '../../../i18n';
import { formatClock, formatDate } from '../../../i18n/format';
import { PriceFacts } from '../PriceFacts';
import { type DateAndTime, timedStopsOf } from './draft';
import { ExpectedEarnings } from './ExpectedEarnings';
import { DepartureField } from './MomentField';
import { SeriesSummary } from './RepeatFields';
import { FIELDS_OF_STEP, type Step, type StepProps } from './steps';
import { readSeatPrice, readSharedCost } from './useTripForm';

interface ReviewProps extends StepProps {
  asksDeparture?: boolean;
  onChange(step: Step): void;
}

const Section = ({
  step,
  form,
  asksDeparture,
  onChange,
  children,
}: PropsWithChildren<ReviewProps & { step: Step }>): ReactNode => {
  const title = t(`trips.post.steps.${step}`);
  const error = FIELDS_OF_STEP[step]
    .filter((name) => !asksDeparture || name !== 'departAt')
    .map((name) => form.bind(name).error)
    .find(Boolean);
  return (
    <Card tone={error ? 'danger' : undefined}>
      <Row>
        <Heading grow>{title}</Heading>
        <IconButton
          icon="pencil"
          tone="accent"
          label={t('trips.post.change', { title })}
          onPress={() => onChange(step)}
        />
      </Row>
      {error !== undefined && <Field error={error} />}
      {children}
    </Card>
  );
};

const MomentFact = ({ label, moment }: { label: string; moment: DateAndTime | null }): ReactNode =>
  moment?.date && moment.time ? (
    <Fact label={label} value={`${formatDate(moment.date)} · ${formatClock(moment.time)}`} />
  ) : null;

export const ReviewStep = (review: ReviewProps): ReactNode => {
  const draft = review.form.values;
  const stops = ifValid(() => timedStopsOf(draft));
  const vehicle = useVehicles().data?.items.find(({ id }) => id === draft.vehicleId);
  const prices = ifValid(() => ({
    pricePerSeat: readSeatPrice(draft.pricePerSeat),
    sharedCost: readSharedCost(draft.sharedCost),
  }));

  return (
    <>
      {review.asksDeparture && <DepartureField {...review.form.bind('departAt')} />}
      <Section {...review} step="route">
        {stops && <StopList stops={stops} />}
        <RouteMap placeIds={placeIdsOf(draft)} height={150} />
      </Section>
      <Section {...review} step="time">
        <MomentFact label={t('trips.post.leaves')} moment={draft.departAt} />
        <MomentFact label={t('trips.post.returns')} moment={draft.returnAt} />
        <SeriesSummary draft={draft} />
      </Section>
      <Section {...review} step="car">
        {vehicle && <VehicleSummary car={vehicle} />}
        <Fact label={t('trips.post.seats')} value={String(draft.seatsTotal)} />
      </Section>
      <Section {...review} step="price">
        {prices && <PriceFacts {...prices} />}
        <ExpectedEarnings draft={draft} />
      </Section>
      <Section {...review} step="rules">
        <TripRules trip={draft} />
      </Section>
    </>
  );
};
