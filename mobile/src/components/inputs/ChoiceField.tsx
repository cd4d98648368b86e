import type { ReactNode } from 'react';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field, type FieldProps } from './Field';

interface ChoicesProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** For options that explain themselves: only a screen reader gets the label. */
export const Choices = <Value extends string | number>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode => (
  <Row wrap role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Chip
        key={option}
        role="radio"
        label={labelOf(option)}
        isSelected={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </Row>
);

export const ChoiceField = <Value extends string | number>({
  hint,
  error,
  ...choices
}: ChoicesProps<Value> & FieldProps): ReactNode => (
  <Field label={choices.label} hint={hint} error={error}>
    <Choices {...choices} />
  </Field>
);
