import type { CarDetails } from '@intercity/api-client';
import type { DateRange } from '@intercity/domain/calendar';
import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { Reveal } from '../../../components/ScrollArea';
import { t } from '../../../i18n';
import { RangeCalendar } from '../calendar/RangeCalendar';
import { Section } from '../Section';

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
  const view = useRef<View>(null);
  const reveal = useContext(Reveal);
  useImperativeHandle(ref, () => ({ scrollIntoView: () => view.current && reveal(view.current) }));

  return (
    <View ref={view} collapsable={false}>
      <Section title={t('cars.detail.days')} hint={t('cars.calendar.howToPick')}>
        <RangeCalendar value={range} onChange={onChange} periods={car.calendar} />
      </Section>
    </View>
  );
};
