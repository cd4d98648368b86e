import type { RentalView } from '@intercity/api-client';
import { depositOf } from '@intercity/domain/rental-money';
import type { ReactNode } from 'react';
import { releaseDeposit } from '../../../api/rentals';
import { ActionButton } from '../../../components/ActionButton';
import type { ButtonProps } from '../../../components/Button';
import { t } from '../../../i18n';

/** The owner gives up any claim, and the deposit goes back at once. */
export const ReleaseButton = ({
  rental,
  ...button
}: Omit<ButtonProps, 'onPress'> & { rental: RentalView }): ReactNode => {
  const deposit = depositOf(rental);
  return (
    <ActionButton
      {...button}
      asks={{
        title: t('rentals.release.title'),
        message:
          deposit > 0 ? t('rentals.release.deposit', { deposit }) : t('rentals.release.final'),
        confirmLabel: t('rentals.release.confirm'),
      }}
      onPress={() => releaseDeposit({ id: rental.id })}
    />
  );
};
