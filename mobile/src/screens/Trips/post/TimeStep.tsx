import { ifValid } from '@intercity/domain/refusal';
import { EXTRA_MINUTES } from '@intercity/domain/trip-route';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Stepper } from '../../../components/inputs/Stepper';
import { Toggle } from '../../../components/inputs/Toggle';
import { StopList } from '../../../components/trips/StopList';
import { t } from '../../../i18n';
import { RouteDemand } from '../../Search/RouteDemand';
import { timedStopsOf } from './draft';
import { MeetingPointField } from './MeetingPointField';
import { DepartureField, MomentField } from './MomentField';
import { RepeatFields } from './RepeatFields';
import type { StepProps } from './steps';

const EstimatedTimes = ({ form }: StepProps): ReactNode => {
  const timedStops = ifValid(() => timedStopsOf(form.values));
  const { value: between, onChange } = form.bind('stops');
  const extraTimeOf = (index: number): ReactNode => {
    const stop = between[index - 1];
    return (
      stop && (
        <Stepper
          label={t('trips.post.extraMinutes')}
          range={EXTRA_MINUTES}
          step={5}
          value={stop.extraMinutes}
          onChange={(extraMinutes) =>
            onChange(between.map((other) => (other === stop ? { ...stop, extraMinutes } : other)))
          }
        />
      )
    );
  };
  return (
    timedStops && (
      <Card title={t('trips.post.estimatedTimes')}>
        <StopList stops={timedStops} detailOf={extraTimeOf} />
      </Card>
    )
  );
};

const ReturnFields = ({ form }: StepProps): ReactNode => {
  const { departAt, destPlaceId } = form.values;
  const { value, ...returnAt } = form.bind('returnAt');
  return (
    <>
      <Toggle
        label={t('trips.post.withReturn')}
        hint={t('trips.post.withReturnHint')}
        value={value !== null}
        onChange={(isOn) => returnAt.onChange(isOn ? { date: departAt.date, time: '' } : null)}
      />
      {value && (
        <>
          <MomentField
            {...returnAt}
            value={value}
            dateLabel={t('trips.post.returnDate')}
            timeLabel={t('trips.post.returnTime')}
            min={departAt.date}
          />
          <MeetingPointField
            {...form.bind('dropoffText')}
            placeId={destPlaceId}
            label={t('trips.post.returnPickup')}
          />
        </>
      )}
    </>
  );
};

export const TimeStep = ({ form, isEditing }: StepProps): ReactNode => {
  const { originPlaceId, destPlaceId, departAt } = form.values;
  return (
    <>
      <DepartureField {...form.bind('departAt')} />
      <RouteDemand originPlaceId={originPlaceId} destPlaceId={destPlaceId} date={departAt.date} />
      <EstimatedTimes form={form} />
      {!isEditing && (
        <>
          <ReturnFields form={form} />
          <RepeatFields form={form} />
        </>
      )}
    </>
  );
};
