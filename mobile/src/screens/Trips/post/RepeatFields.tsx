import { cairoDate } from '@intercity/domain/cairo-time';
import { WEEKDAYS } from '@intercity/domain/calendar';
import { ifValid } from '@intercity/domain/refusal';
import { REPEAT_WEEKS } from '@intercity/domain/trip-schedule';
import type { ReactNode } from 'react';
import { Callout } from '../../../components/Callout';
import { Chip } from '../../../components/Chip';
import { Stepper } from '../../../components/inputs/Stepper';
import { Toggle } from '../../../components/inputs/Toggle';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import { formatWeekday } from '../../../i18n/format';
import { departuresIn, repeatDaysOf, type TripDraft } from './draft';
import type { StepProps } from './steps';

const A_MONTH = { weekdays: [], weeks: 4 };

export const SeriesSummary = ({ draft }: { draft: TripDraft }): ReactNode => {
  const departures = ifValid(() => departuresIn(draft)) ?? [];
  const last = departures.at(-1);
  if (!draft.repeat || !last) return null;
  const days = WEEKDAYS.filter((day) => repeatDaysOf(draft).includes(day)).map(formatWeekday);
  return (
    <Callout
      icon="repeat"
      message={t('trips.post.series', {
        trips: t('trips.count', { count: departures.length }),
        days: days.join(' · '),
        date: cairoDate(last.departAt),
      })}
    />
  );
};

export const RepeatFields = ({ form }: StepProps): ReactNode => {
  const { value: repeat, onChange, error } = form.bind('repeat');
  const days = repeatDaysOf(form.values);
  return (
    <>
      <Toggle
        label={t('trips.post.repeat')}
        hint={t('trips.post.repeatHint')}
        error={error}
        value={repeat !== null}
        onChange={(isOn) => onChange(isOn ? A_MONTH : null)}
      />
      {repeat && (
        <>
          <Row wrap>
            {WEEKDAYS.map((day) => (
              <Chip
                key={day}
                label={formatWeekday(day)}
                isSelected={days.includes(day)}
                onPress={() => {
                  const others = repeat.weekdays.filter((other) => other !== day);
                  onChange({ ...repeat, weekdays: days.includes(day) ? others : [...others, day] });
                }}
              />
            ))}
          </Row>
          <Stepper
            label={t('trips.post.weeks')}
            range={REPEAT_WEEKS}
            value={repeat.weeks}
            onChange={(weeks) => onChange({ ...repeat, weeks })}
          />
          <SeriesSummary draft={form.values} />
        </>
      )}
    </>
  );
};
