import type { Piastres } from '@intercity/domain/money';
import type { ReactNode } from 'react';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatMoney } from '../../i18n/format';

export const BigAmount = ({ label, amount }: { label: string; amount: Piastres }): ReactNode => (
  <Stack gap="none" accessible role="group" aria-label={`${label}: ${formatMoney(amount)}`}>
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <Text variant="figure">{formatMoney(amount)}</Text>
  </Stack>
);
