import type { CarDetails } from '@intercity/api-client';
import type { DateRange } from '@intercity/domain/calendar';
import { booksInstantly, quoteRental } from '@intercity/domain/rental-terms';
import type { ReactNode } from 'react';
import { useMe } from '../../../api/account';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatDateRange, formatMoney } from '../../../i18n/format';

interface BookingBarProps {
  car: CarDetails;
  range: DateRange | undefined;
  onChooseDates(): void;
  onBook(): void;
}

export const BookingBar = ({ car, range, onChooseDates, onBook }: BookingBarProps): ReactNode => {
  const me = useMe();
  if (!range) {
    return <Button icon="calendar-outline" label={t('cars.chooseDates')} onPress={onChooseDates} />;
  }
  return (
    <Row gap="md">
      <Stack gap="none" grow>
        <Text variant="heading">{formatMoney(quoteRental(car, range).amount)}</Text>
        <Text variant="caption">{formatDateRange(range)}</Text>
      </Stack>
      <Button
        grow
        icon={booksInstantly(car, me) ? 'flash' : undefined}
        label={t('cars.detail.book')}
        onPress={onBook}
      />
    </Row>
  );
};
