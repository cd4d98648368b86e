import type { TopUpView } from '@intercity/api-client';
import { nationalNumber } from '@intercity/domain/phone';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Callout } from '../../../components/Callout';
import { Fact } from '../../../components/Fact';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toasts';
import { t } from '../../../i18n';
import { formatIban, formatPhone } from '../../../i18n/format';

interface CopyableProps {
  label: string;
  value: string;
  shownAs?: string;
}

const Copyable = ({ label, value, shownAs = value }: CopyableProps): ReactNode => {
  const copy = async (): Promise<void> => {
    if (await setStringAsync(value)) showToast(t('wallet.transfer.copied'));
  };
  return (
    <Row>
      <Stack gap="none" grow>
        <Text variant="caption">{label}</Text>
        <Text variant="strong" selectable>
          {shownAs}
        </Text>
      </Stack>
      <IconButton icon="copy-outline" label={t('wallet.transfer.copy', { label })} onPress={copy} />
    </Row>
  );
};

/** What a person needs in front of them to send an awaited transfer. */
export const TransferDetails = ({ topUp }: { topUp: TopUpView }): ReactNode => {
  if (!topUp.transferTo) return null;
  const { holder, bank, iban, mobileWallet } = topUp.transferTo;
  return (
    <>
      <Text tone="muted">{t('wallet.transfer.steps')}</Text>
      {holder !== null && <Fact label={t('wallet.transfer.holder')} value={holder} />}
      {bank !== null && <Fact label={t('wallet.transfer.bank')} value={bank} />}
      {iban !== null && (
        <Copyable label={t('wallet.transfer.iban')} value={iban} shownAs={formatIban(iban)} />
      )}
      {mobileWallet !== null && (
        <Copyable
          label={t('wallet.transfer.mobileWallet')}
          value={nationalNumber(mobileWallet)}
          shownAs={formatPhone(mobileWallet)}
        />
      )}
      {!iban && !mobileWallet && (
        <Callout tone="warning" message={t('wallet.transfer.noAccount')} />
      )}
      <Copyable label={t('wallet.reference')} value={topUp.reference} />
      <Text variant="caption">{t('wallet.transfer.wait')}</Text>
    </>
  );
};
