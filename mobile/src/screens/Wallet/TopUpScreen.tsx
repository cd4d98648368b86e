import type { TopUpView } from '@intercity/api-client';
import { readPounds } from '@intercity/domain/input';
import { TOP_UP_POUNDS } from '@intercity/domain/limits';
import { type Piastres, piastres, pounds, toPiastres } from '@intercity/domain/money';
import { topUpCovering, topUpsToCover } from '@intercity/domain/top-ups';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { createTopUp, useWallet } from '../../api/wallet';
import { SubmitButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { PoundsField } from '../../components/inputs/PoundsField';
import { Row } from '../../components/Layout';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { formatMoney, formatPounds } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { AwaitedTransfers } from './topUp/AwaitedTransfers';
import { PaymentSheet } from './topUp/PaymentSheet';

const USUAL_AMOUNTS = [250, 500, 1000].map(pounds);
const LIMITS = { min: pounds(TOP_UP_POUNDS.min), max: pounds(TOP_UP_POUNDS.max) };

const TopUpForm = ({ balance, needed }: { balance: Piastres; needed: number }): ReactNode => {
  const navigation = useNavigation();
  const missing = piastres(needed - balance);
  const form = useForm(
    { amount: missing > 0 ? String(topUpCovering(missing)) : '' },
    { amount: (typed) => toPiastres(readPounds(typed, TOP_UP_POUNDS)) },
  );
  const amount = form.bind('amount');
  const [topUp, setTopUp] = useState<TopUpView>();
  // After a lost reply, the balance already includes the payment by the time that it finishes.
  const missingBefore = useRef(missing);

  const start = useAction(() => {
    missingBefore.current = missing;
    return form.submit((body) => createTopUp({ body }).then(setTopUp));
  });
  const finish = (ended: TopUpView): void => {
    setTopUp(ended);
    if (ended.status === 'pending') {
      showToast(t('wallet.transfer.wait'));
      return navigation.goBack();
    }
    if (ended.status !== 'done') return;
    showToast(t('wallet.topUp.added', { amount: ended.amount }));
    const stillMissing = piastres(missingBefore.current - ended.amount);
    if (stillMissing > 0) amount.onChange(String(topUpCovering(stillMissing)));
    else navigation.goBack();
  };

  return (
    <Screen
      title={t('wallet.topUp.title')}
      footer={<SubmitButton label={t('common.continue')} action={start} />}
    >
      <Fact label={t('wallet.available')} value={formatMoney(balance)} />
      {topUp?.status !== 'pending' && <AwaitedTransfers />}
      {missing > 0 && <Callout message={t('wallet.topUp.needed', { missing })} />}
      {topUpsToCover(missing) > 1 && (
        <Text tone="muted">
          {t('wallet.topUp.several', { max: LIMITS.max, total: topUpsToCover(missing) })}
        </Text>
      )}
      <PoundsField
        {...amount}
        label={t('wallet.amount')}
        hint={t('wallet.topUp.limits', LIMITS)}
        onSubmitEditing={start.run}
      />
      <Row wrap>
        {USUAL_AMOUNTS.map((usual) => (
          <Chip
            key={usual}
            label={formatPounds(usual)}
            isSelected={amount.value === String(usual)}
            onPress={() => amount.onChange(String(usual))}
          />
        ))}
      </Row>
      {topUp?.status === 'failed' && (
        <Callout tone="danger" icon="alert-circle" message={t('wallet.topUp.unchanged')} />
      )}
      {topUp?.status === 'pending' && (
        <PaymentSheet topUp={topUp} onFinish={finish} onCancel={() => setTopUp(undefined)} />
      )}
    </Screen>
  );
};

export const TopUpScreen = ({ route }: ScreenProps<'TopUp'>): ReactNode => (
  <LoadedScreen title={t('wallet.topUp.title')} query={useWallet()} skeletonCards={1}>
    {({ balance }) => <TopUpForm balance={balance} needed={Number(route.params?.needed ?? 0)} />}
  </LoadedScreen>
);
