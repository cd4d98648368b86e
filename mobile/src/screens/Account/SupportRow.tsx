import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSupport } from '../../api/account';
import { MenuRow } from '../../components/MenuRow';
import { showToast } from '../../components/Toasts';
import { t } from '../../i18n';
import { leftToRight } from '../../i18n/format';

async function writeTo(email: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${email}`);
  } catch {
    // The phone has no mail app.
    if (await setStringAsync(email)) showToast(t('wallet.transfer.copied'));
  }
}

export const SupportRow = (): ReactNode => {
  const email = useSupport().data?.email;
  if (!email) return null;
  return (
    <MenuRow
      icon="mail-outline"
      tone="plain"
      label={t('account.profile.support')}
      detail={leftToRight(email)}
      onPress={() => writeTo(email)}
    />
  );
};
