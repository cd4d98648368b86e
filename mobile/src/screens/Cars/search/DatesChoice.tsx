import { type DateRange, dayCount } from '@intercity/domain/calendar';
import { refusalOf } from '@intercity/domain/refusal';
import { assertRentalDates } from '@intercity/domain/rental-terms';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { problemText } from '../../../i18n/problems';
import { RangeCalendar } from '../calendar/RangeCalendar';
import { changeCarCriteria, useCarCriteria } from './carCriteria';

function obstacleTo(range: DateRange | undefined): string | undefined {
  if (!range) return t('cars.calendar.howToPick');
  const refusal = refusalOf(() => assertRentalDates(range, new Date()));
  return refusal && problemText(refusal);
}

export const DatesChoice = ({ onDone }: { onDone(): void }): ReactNode => {
  const { range: current } = useCarCriteria();
  const [chosen, setChosen] = useState(current);
  const apply = (range: DateRange | undefined): void => {
    changeCarCriteria({ range });
    onDone();
  };

  return (
    <>
      <RangeCalendar value={chosen} onChange={setChosen} />
      <Button
        label={
          chosen ? t('cars.search.showFor', { count: dayCount(chosen) }) : t('cars.search.show')
        }
        disabledReason={obstacleTo(chosen)}
        onPress={() => apply(chosen)}
      />
      {current && (
        <Button variant="link" label={t('cars.search.anyDates')} onPress={() => apply(undefined)} />
      )}
    </>
  );
};
