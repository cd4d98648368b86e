import type { CarDetails } from '@intercity/api-client';
import { toInstant } from '@intercity/domain/cairo-time';
import type { DateRange } from '@intercity/domain/calendar';
import {
  booksInstantly,
  pickupMoment,
  quoteRental,
  returnMoment,
} from '@intercity/domain/rental-terms';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../api/account';
import { requestRental } from '../../api/rentals';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Fact';
import { Divider } from '../../components/Layout';
import { PayButton } from '../../components/PayButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { cancellationText } from '../../i18n/cancellationText';
import { carName } from '../../i18n/carText';
import { planLines, priceLines } from '../../i18n/rentalLines';

interface RentalBookingSheetProps {
  car: CarDetails;
  range: DateRange;
  isOpen: boolean;
  onClose(): void;
}

export const RentalBookingSheet = ({
  car,
  range,
  ...sheet
}: RentalBookingSheetProps): ReactNode => {
  const navigation = useNavigation();
  const now = useNow();
  const way = booksInstantly(car, useMe()) ? 'instant' : 'request';
  const { days, amount, deposit, total } = quoteRental(car, range);
  const pickupAt = pickupMoment(car, range);
  const returnAt = toInstant(returnMoment(car, range));
  const plan = { terms: car, days, amount, pickupAt: toInstant(pickupAt), returnAt };

  const book = async (): Promise<void> => {
    const { startDate, endDate } = range;
    const shown = { expectedAmount: amount, expectedDeposit: deposit };
    const { id } = await requestRental({ body: { carId: car.id, startDate, endDate, ...shown } });
    sheet.onClose();
    navigation.dispatch(StackActions.replace('Rental', { rentalId: id }));
  };

  return (
    <Sheet title={carName(car)} {...sheet}>
      <Facts lines={planLines(plan)} />
      <Text variant="caption">
        {t(`rentals.book.${way}.hint`)} {cancellationText('rentals', pickupAt, now)}
      </Text>
      <Divider />
      <Facts lines={priceLines(plan)} />
      <PayButton
        amount={total}
        totalLabel={t('rentals.money.toHold')}
        label={t(`rentals.book.${way}.action`)}
        onPay={book}
      />
      {car.instantBooking && way === 'request' && (
        <Button
          variant="link"
          icon="flash"
          label={t('rentals.book.verifyLicence')}
          onPress={() => navigation.navigate('Verification', { goal: 'rent' })}
        />
      )}
    </Sheet>
  );
};
