import type { CarDetails } from '@intercity/api-client';
import type { DateRange } from '@intercity/domain/calendar';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { useReveal } from '../../../components/reveal';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import { RangeCalendar } from '../calendar/RangeCalendar';

export interface RentalDaysHandle {
  scrollIntoView(): void;
}

interface RentalDaysProps {
  car: CarDetails;
  range: DateRange | undefined;
  onChange(range: DateRange | undefined): void;
  ref: Ref<RentalDaysHandle>;
}

export const RentalDays = ({ car, range, onChange, ref }: RentalDaysProps): ReactNode => {
  const [view, reveal] = useReveal();
  useImperativeHandle(ref, () => ({ scrollIntoView: reveal }));

  return (
    <View ref={view} collapsable={false}>
      <Section title={t('cars.detail.days')} hint={t('cars.calendar.howToPick')}>
        <RangeCalendar value={range} onChange={onChange} periods={car.calendar} />
      </Section>
    </View>
  );
};
