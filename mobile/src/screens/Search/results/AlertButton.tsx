import { isSameRoute } from '@intercity/domain/trip-search';
import type { ReactNode } from 'react';
import { itemsOf } from '../../../api/queries';
import { removeRideAlert, setRideAlert, useRideAlerts } from '../../../api/search';
import { ActionButton } from '../../../components/ActionButton';
import type { ButtonProps } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { t } from '../../../i18n';
import type { Search } from '../../../storage/recentSearches';

interface AlertButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  search: Search;
}

export const AlertButton = ({ search, ...button }: AlertButtonProps): ReactNode => {
  const alert = itemsOf(useRideAlerts().data).find(
    (set) => isSameRoute(set, search) && set.date === search.date && set.seats === search.seats,
  );
  if (!alert) {
    return (
      <ActionButton
        {...button}
        icon="notifications"
        onPress={() => setRideAlert({ body: search })}
      />
    );
  }
  return (
    <Callout icon="notifications" message={t('search.alerts.isOn')}>
      <ActionButton
        compact
        variant="secondary"
        label={t('search.alerts.remove')}
        onPress={() => removeRideAlert({ id: alert.id })}
      />
    </Callout>
  );
};
