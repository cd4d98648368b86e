import { toInstant } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { assertDaysFree } from '@intercity/domain/car-calendar';
import { refusalOf } from '@intercity/domain/refusal';
import { assertExtensionFits, daysAddedUntil } from '@intercity/domain/rental-extensions';
import { MAX_RENTAL_DAYS, quoteRental, returnMoment } from '@intercity/domain/rental-terms';
import { type ReactNode, useState } from 'react';
import { useCar } from '../../../api/cars';
import { requestExtension } from '../../../api/rentals';
import { Fact } from '../../../components/Fact';
import { Stepper } from '../../../components/inputs/Stepper';
import { PayButton } from '../../../components/PayButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toasts';
import { t } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format';
import { errorText } from '../../../i18n/problems';
import { rentLine } from '../../../i18n/rentalLines';
import type { SituationProps } from '../situation';

export const ExtensionSheet = ({
  situation: { rental, now },
  onClose,
}: SituationProps & { onClose(): void }): ReactNode => {
  const { terms } = rental;
  const [days, setDays] = useState(1);
  const calendar = useCar({ id: rental.carId }).data?.calendar ?? [];
  const added = daysAddedUntil(rental, addDays(rental.endDate, days));
  const { amount } = quoteRental(terms, added);
  const obstacle = refusalOf(() => {
    assertExtensionFits(rental, added, now);
    assertDaysFree(added, calendar);
  });

  const send = async (): Promise<void> => {
    await requestExtension({ id: rental.id, body: { endDate: added.endDate } });
    onClose();
    showToast(t('rentals.extension.sent'));
  };

  return (
    <Sheet isOpen title={t('rentals.extension.ask')} onClose={onClose}>
      <Stepper
        label={t('rentals.extension.days')}
        range={{ min: 1, max: MAX_RENTAL_DAYS - rental.days }}
        value={days}
        onChange={setDays}
      />
      <Fact
        label={t('rentals.plan.return')}
        value={formatDateTime(toInstant(returnMoment(terms, added)))}
      />
      <Text variant="caption">{t('rentals.extension.hint')}</Text>
      <Fact {...rentLine({ days, amount, terms })} />
      <PayButton
        amount={amount}
        totalLabel={t('rentals.money.toHold')}
        label={t('rentals.book.request.action')}
        disabledReason={obstacle && errorText(obstacle)}
        onPay={send}
      />
    </Sheet>
  );
};
