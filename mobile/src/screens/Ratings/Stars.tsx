import { STARS } from '@intercity/domain/ratings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import type { Binding } from '../../hooks/useForm';
import { t } from '../../i18n';

const STEPS = Array.from({ length: STARS.max }, (_, index) => index + 1);

const Star = ({ isLit, size }: { isLit: boolean; size: number }): ReactNode => (
  <Icon name={isLit ? 'star' : 'star-outline'} tone={isLit ? 'warning' : 'muted'} size={size} />
);

export const Stars = ({ count }: { count: number }): ReactNode => (
  <Row gap="none" accessible role="img" aria-label={t('ratings.stars', { count })}>
    {STEPS.map((step) => (
      <Star key={step} isLit={step <= count} size={16} />
    ))}
  </Row>
);

export const StarsInput = ({ value, onChange }: Binding<number>): ReactNode => (
  <Row role="radiogroup" gap="none" aria-label={t('ratings.yours')}>
    {STEPS.map((step) => (
      <Touchable
        key={step}
        role="radio"
        aria-checked={step === value}
        aria-label={t('ratings.stars', { count: step })}
        onPress={() => onChange(step)}
        style={styles.step}
      >
        <Star isLit={step <= value} size={34} />
      </Touchable>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  step: { flex: 1, alignItems: 'center' },
});
