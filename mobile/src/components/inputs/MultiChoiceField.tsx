import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useForm';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { Row } from '../Layout';
import { Field, type FieldProps } from './Field';

interface MultiChoiceFieldProps<Value> extends FieldProps, Binding<Value[]> {
  options: readonly Value[];
  labelOf(option: Value): string;
  iconOf?(option: Value): IconName;
}

export function toggled<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export const MultiChoiceField = <Value extends string>({
  options,
  labelOf,
  iconOf,
  value,
  onChange,
  ...field
}: MultiChoiceFieldProps<Value>): ReactNode => (
  <Field {...field}>
    <Row wrap>
      {options.map((option) => (
        <Chip
          key={option}
          icon={iconOf?.(option)}
          label={labelOf(option)}
          isSelected={value.includes(option)}
          onPress={() => onChange(toggled(value, option))}
        />
      ))}
    </Row>
  </Field>
);
