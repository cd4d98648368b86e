import type { RentalDetails } from '@intercity/api-client';
import { mayDo, type RentalAction } from '@intercity/domain/rental-actions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useRental } from '../../api/rentals';
import { LoadedScreen } from '../../components/LoadedScreen';
import { t } from '../../i18n';
import { type RentalSituation, useSituation } from './situation';

interface WithRentalProps {
  rentalId: string;
  /** The screen's purpose. Once that is not possible, it gives way to the rental's own screen. */
  action?: RentalAction;
  children(situation: RentalSituation): ReactNode;
}

export const backToRental = (rentalId: string): ReturnType<typeof StackActions.popTo> =>
  StackActions.popTo('Rental', { rentalId });

const WhilePossible = ({
  rental,
  action,
  children,
}: Omit<WithRentalProps, 'rentalId'> & { rental: RentalDetails }): ReactNode => {
  const navigation = useNavigation();
  const situation = useSituation(rental);
  const isPossible = !action || mayDo(action, situation);
  useEffect(() => {
    if (!isPossible) navigation.dispatch(backToRental(rental.id));
  }, [isPossible, navigation, rental.id]);
  return isPossible && children(situation);
};

/** Loads a rental for a screen that cannot be laid out without it. */
export const WithRental = ({ rentalId, ...screen }: WithRentalProps): ReactNode => (
  <LoadedScreen title={t('rentals.title')} query={useRental({ id: rentalId })}>
    {(rental) => <WhilePossible rental={rental} {...screen} />}
  </LoadedScreen>
);
