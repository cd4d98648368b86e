import type { ReactNode } from 'react';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Value[];
  labelOf(option: Value): string;
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
}

export const ChoiceField = <Value extends string | number>({
  options,
  labelOf,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactNode => (
  <Field {...field}>
    <Row wrap role="radiogroup" aria-label={field.label}>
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
  </Field>
);
