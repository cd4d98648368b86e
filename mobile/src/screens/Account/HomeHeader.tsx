import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUnreadCount } from '../../api/notifications';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { StandingBanner } from './StandingBanner';

export const HomeHeader = ({ title }: { title: string }): ReactNode => {
  const navigation = useNavigation();
  const bell = (
    <IconButton
      icon="notifications-outline"
      label={t('account.notifications.title')}
      count={useUnreadCount().data?.count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
  return (
    <>
      <Header title={title} actions={bell} />
      <StandingBanner />
    </>
  );
};
