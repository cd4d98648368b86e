import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { itemsOf } from '../../../api/queries';
import { useRideAlerts } from '../../../api/search';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Layout';
import { MenuRow } from '../../../components/MenuRow';
import { Pill } from '../../../components/Pill';
import { t } from '../../../i18n';

export const WaitingMenu = (): ReactNode => {
  const { navigate } = useNavigation();
  const alerts = itemsOf(useRideAlerts().data);
  return (
    <Card>
      <MenuRow
        icon="notifications-outline"
        label={t('search.alerts.title')}
        detail={t('search.alerts.about')}
        onPress={() => navigate('RideAlerts')}
      >
        {alerts.length > 0 && <Pill tone="accent" label={String(alerts.length)} />}
      </MenuRow>
      <Divider />
      <MenuRow
        icon="people-outline"
        label={t('search.demand.title')}
        detail={t('search.demand.about')}
        onPress={() => navigate('WaitingRiders')}
      />
    </Card>
  );
};
