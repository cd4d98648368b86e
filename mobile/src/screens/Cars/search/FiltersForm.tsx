import { RATE_FILTER_POUNDS, TRANSMISSIONS } from '@intercity/domain/cars';
import { isBlank, readPounds } from '@intercity/domain/input';
import type { Pounds } from '@intercity/domain/money';
import { ifValid } from '@intercity/domain/refusal';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { PoundsField } from '../../../components/inputs/PoundsField';
import { Toggle } from '../../../components/inputs/Toggle';
import { Row, Stack } from '../../../components/Layout';
import { useForm } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { leftToRight } from '../../../i18n/format';
import { type CarFilters, changeCarCriteria, useCarCriteria } from './carCriteria';

const ANY = 'any' as const;
const SEAT_CHOICES: (number | typeof ANY)[] = [ANY, 5, 7, 9];

const unlessAny = <Value,>(value: Value | typeof ANY): Value | undefined =>
  value === ANY ? undefined : value;

function readRate(typed: string, min = RATE_FILTER_POUNDS.min): Pounds | undefined {
  return isBlank(typed) ? undefined : readPounds(typed, { ...RATE_FILTER_POUNDS, min });
}

export const FiltersForm = ({ onDone }: { onDone(): void }): ReactNode => {
  const { filters: current } = useCarCriteria();
  const form = useForm(
    {
      minRate: String(current.minRate ?? ''),
      maxRate: String(current.maxRate ?? ''),
      seats: current.seats ?? ANY,
      transmission: current.transmission ?? ANY,
      instantBooking: current.instantBooking ?? false,
    },
    {
      minRate: (typed) => readRate(typed),
      maxRate(typed, { minRate }) {
        const floor = ifValid(() => readRate(minRate));
        return readRate(typed, floor);
      },
      seats: (seats) => unlessAny(seats),
      transmission: (transmission) => unlessAny(transmission),
    },
  );
  const apply = (filters: CarFilters): void => {
    changeCarCriteria({ filters });
    onDone();
  };

  return (
    <>
      <Row gap="md" align="flex-start">
        {(['minRate', 'maxRate'] as const).map((name) => (
          <Stack key={name} grow>
            <PoundsField {...form.bind(name)} label={t(`cars.filters.${name}`)} />
          </Stack>
        ))}
      </Row>
      <ChoiceField
        {...form.bind('seats')}
        label={t('cars.fields.seats')}
        options={SEAT_CHOICES}
        labelOf={(seats) => (seats === ANY ? t('cars.filters.any') : leftToRight(`${seats}+`))}
      />
      <ChoiceField
        {...form.bind('transmission')}
        label={t('cars.fields.transmission')}
        options={[ANY, ...TRANSMISSIONS]}
        labelOf={(kind) => t(kind === ANY ? 'cars.filters.any' : `cars.transmission.${kind}`)}
      />
      <Toggle
        {...form.bind('instantBooking')}
        label={t('cars.instantBooking')}
        hint={t('cars.filters.instantHint')}
      />
      <Row>
        <Button variant="secondary" label={t('cars.filters.clear')} onPress={() => apply({})} />
        <Button grow label={t('cars.search.show')} onPress={() => form.submit(apply)} />
      </Row>
    </>
  );
};
