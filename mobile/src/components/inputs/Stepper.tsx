import type { Range } from '@intercity/domain/limits';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { t } from '../../i18n';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

export const Stepper = ({
  label,
  hint,
  error,
  value,
  onChange,
  range,
  step = 1,
}: FieldProps & Binding<number> & { range: Range; step?: number }): ReactNode => (
  <Field hint={hint} error={error}>
    <Row>
      <Text variant="strong" grow>
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(value - step, range.min))}
      />
      <Text variant="heading" aria-live="polite" centered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(value + step, range.max))}
      />
    </Row>
  </Field>
);

const styles = StyleSheet.create({ value: { minWidth: 28 } });
