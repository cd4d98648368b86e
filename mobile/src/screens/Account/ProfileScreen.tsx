import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { signOut, useMe } from '../../api/account';
import { refreshEverything } from '../../api/queryClient';
import { SERVER_URL } from '../../api/serverUrl';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/ConfirmModal';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Row, Stack } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { RatingSummary } from '../../components/RatingSummary';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { currentLanguage, t } from '../../i18n';
import { formatPhone, leftToRight } from '../../i18n/format';
import { ClosingReminder } from './deletion/ClosingReminder';
import { SupportRow } from './SupportRow';
import { VerificationRow } from './verification/VerificationRow';

async function askToSignOut(): Promise<void> {
  const isSure = await confirm({
    title: t('account.signOut.question'),
    message: t('account.signOut.message'),
    confirmLabel: t('account.signOut.title'),
  });
  if (isSure) await signOut();
}

export const ProfileScreen = (): ReactNode => {
  const { navigate } = useNavigation();
  const me = useMe();

  return (
    <Screen onRefresh={refreshEverything}>
      <ClosingReminder />
      <Card>
        <Row gap="lg">
          <Avatar person={me} size={72} />
          <Stack gap="none" grow>
            <Text variant="heading">{me.name}</Text>
            {me.phone !== null && <Text variant="caption">{formatPhone(me.phone)}</Text>}
            {me.email !== null && <Text variant="caption">{leftToRight(me.email)}</Text>}
            <RatingSummary of={me} />
          </Stack>
        </Row>
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          label={t('account.profile.edit')}
          onPress={() => navigate('EditProfile')}
        />
      </Card>
      <Card>
        <VerificationRow />
        <MenuRow
          icon="car-outline"
          label={t('trips.vehicles.title')}
          onPress={() => navigate('Vehicles')}
        />
        <MenuRow
          icon="star-outline"
          label={t('account.profile.reviews')}
          onPress={() => navigate('Person', { userId: me.id })}
        />
      </Card>
      <LanguageSwitch />
      <Card>
        <SupportRow />
        <MenuRow
          icon="lock-closed-outline"
          label={t('account.profile.privacy')}
          onPress={() => Linking.openURL(`${SERVER_URL}/privacy?lang=${currentLanguage()}`)}
        />
        <MenuRow icon="log-out-outline" label={t('account.signOut.title')} onPress={askToSignOut} />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          label={t('account.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
};
