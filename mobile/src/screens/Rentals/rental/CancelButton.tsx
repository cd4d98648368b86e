import { piastres } from '@intercity/domain/money';
import { depositOf } from '@intercity/domain/rental-money';
import { type ReactNode, useState } from 'react';
import { cancelRental, useRental } from '../../../api/rentals';
import { ActionButton } from '../../../components/ActionButton';
import { Callout } from '../../../components/Callout';
import { Fact } from '../../../components/Fact';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toasts';
import { t } from '../../../i18n';
import { cancellationText } from '../../../i18n/cancellationText';
import { formatMoney } from '../../../i18n/format';
import type { SituationProps } from '../situation';

/** Shows the refund before anything is cancelled. The server gives that refund or refuses. */
export const CancelButton = ({ situation: { rental, role, now } }: SituationProps): ReactNode => {
  const { id, amount } = rental;
  const [isOpen, setOpen] = useState(false);
  const { refetch } = useRental({ id });
  const refund = (role === 'renter' && rental.refundIfCancelled) || amount;
  const deposit = depositOf(rental);
  const label = t(
    rental.status === 'requested' ? 'rentals.cancel.request' : 'rentals.cancel.rental',
  );

  // The free period may have ended while the screen was open.
  const open = (): Promise<void> => refetch().then(() => setOpen(true));
  const cancel = async (): Promise<void> => {
    await cancelRental({ id, body: { expectedRefund: refund } });
    showToast(t('rentals.cancel.done'));
  };

  return (
    <>
      <ActionButton variant="danger" label={label} onPress={open} />
      {role === 'renter' && rental.status === 'confirmed' && (
        <Text variant="caption" centered>
          {cancellationText('rentals', new Date(rental.pickupAt), now)}
        </Text>
      )}
      <Sheet title={label} isOpen={isOpen} onClose={() => setOpen(false)}>
        {role === 'owner' && <Callout tone="warning" message={t('rentals.cancel.strike')} />}
        {refund < amount && (
          <Callout
            tone="warning"
            message={t('rentals.cancel.late', { lost: piastres(amount - refund) })}
          />
        )}
        {refund < amount && now >= new Date(rental.pickupAt) && (
          <Text tone="muted">{t('rentals.cancel.ownerAbsent')}</Text>
        )}
        {deposit > 0 && (
          <>
            <Fact label={t('rentals.money.refund')} value={formatMoney(refund)} />
            <Fact label={t('rentals.money.deposit')} value={formatMoney(deposit)} />
          </>
        )}
        <Fact
          isTotal
          label={t(`rentals.cancel.back.${role}`)}
          value={formatMoney(piastres(refund + deposit))}
        />
        <ActionButton variant="danger" label={t('rentals.cancel.confirm')} onPress={cancel} />
      </Sheet>
    </>
  );
};
