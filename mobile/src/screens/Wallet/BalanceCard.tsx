import type { WalletView } from '@intercity/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/format';
import { BigAmount } from './BigAmount';

export const BalanceCard = ({ balance, held }: WalletView): ReactNode => {
  const { navigate } = useNavigation();
  return (
    <Card tone="accent">
      <BigAmount label={t('wallet.available')} amount={balance} />
      <Stack gap="none">
        <Fact label={t('wallet.held')} value={formatMoney(held)} />
        {held > 0 && <Text variant="caption">{t('wallet.heldHint')}</Text>}
      </Stack>
      <Row>
        <Button
          grow
          icon="add"
          label={t('wallet.actions.topUp')}
          onPress={() => navigate('TopUp')}
        />
        <Button
          grow
          variant="secondary"
          icon="arrow-up"
          label={t('wallet.actions.withdraw')}
          onPress={() => navigate('Withdraw')}
        />
      </Row>
    </Card>
  );
};
