import type { RideAlertView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { removeRideAlert, useRideAlerts } from '../../api/search';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { MenuRow } from '../../components/MenuRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { formatRoute } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { dateAndSeats } from './days';
import { toParams } from './results/params';
import { useOpenResults } from './results/useResults';

const AlertCard = ({ id, ...search }: RideAlertView): ReactNode => {
  const openResults = useOpenResults();
  return (
    <Card>
      <MenuRow
        icon="notifications"
        label={formatRoute(search.originPlaceId, search.destPlaceId)}
        detail={dateAndSeats(search)}
        onPress={() => openResults(toParams(search))}
      />
      <ActionButton
        compact
        variant="secondary"
        label={t('search.alerts.remove')}
        onPress={() => removeRideAlert({ id })}
      />
    </Card>
  );
};

export const RideAlertsScreen = ({ navigation }: ScreenProps<'RideAlerts'>): ReactNode => (
  <Screen scrolls={false} title={t('search.alerts.title')} subtitle={t('search.alerts.about')}>
    <PagedList
      query={useRideAlerts()}
      renderItem={(alert) => <AlertCard {...alert} />}
      empty={
        <EmptyState title={t('search.alerts.none')} message={t('search.alerts.noneHint')}>
          <Button
            icon="search"
            label={t('search.alerts.findTrip')}
            onPress={() => navigation.popTo('Home', { screen: 'Trips' })}
          />
        </EmptyState>
      }
    />
  </Screen>
);
