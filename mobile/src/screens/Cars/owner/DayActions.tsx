import type { CarDetails } from '@intercity/api-client';
import { type DateRange, datesIn } from '@intercity/domain/calendar';
import { assertDaysBlockable, stateOn } from '@intercity/domain/car-calendar';
import { refusalOf } from '@intercity/domain/refusal';
import type { ReactNode } from 'react';
import { blockCarDays, unblockCarDays } from '../../../api/cars';
import { ActionButton } from '../../../components/ActionButton';
import type { Question } from '../../../components/ConfirmModal';
import { t } from '../../../i18n';
import { formatDateRange } from '../../../i18n/format';
import { problemText } from '../../../i18n/problems';

interface DayActionsProps {
  car: CarDetails;
  range: DateRange;
  onDone(): void;
}

const aboutDeclining = (): Question => ({
  title: t('cars.blocking.declineTitle'),
  message: t('cars.blocking.declineMessage'),
  confirmLabel: t('cars.blocking.declineConfirm'),
  isDestructive: true,
});

/** What an owner can do with the days that they have selected. */
export const DayActions = ({ car, range, onDone }: DayActionsProps): ReactNode => {
  const states = datesIn(range).map((date) => stateOn(date, car.calendar));
  const refusal = refusalOf(() => assertDaysBlockable(range, car.calendar));
  const isAllBlocked = states.every((state) => state === 'blocked');
  const request = { id: car.id, body: range };
  const days = formatDateRange(range);

  return (
    <>
      {!isAllBlocked && (
        <ActionButton
          icon="lock-closed"
          label={t('cars.blocking.block', { days })}
          disabledReason={refusal && problemText(refusal)}
          asks={states.includes('requested') ? aboutDeclining() : undefined}
          onPress={() => blockCarDays(request).then(onDone)}
        />
      )}
      {states.includes('blocked') && (
        <ActionButton
          variant={isAllBlocked ? 'primary' : 'secondary'}
          icon="lock-open"
          label={t('cars.blocking.free', { days })}
          onPress={() => unblockCarDays(request).then(onDone)}
        />
      )}
    </>
  );
};
