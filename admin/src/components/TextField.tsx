import type { Binding } from '@intercity/mobile/shared';
import { type ComponentProps, type ReactNode, useId } from 'react';

type Passed = 'type' | 'inputMode' | 'autoComplete' | 'autoFocus' | 'dir';

interface TextFieldProps extends Binding<string>, Pick<ComponentProps<'input'>, Passed> {
  label: string;
  hint?: string;
  multiline?: boolean;
}

export const TextField = ({
  label,
  hint,
  error,
  multiline,
  onChange,
  ...input
}: TextFieldProps): ReactNode => {
  const id = useId();
  const Input = multiline ? 'textarea' : 'input';
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Input
        id={id}
        dir={input.value ? 'auto' : undefined}
        aria-invalid={error !== undefined}
        aria-describedby={`${id}-note`}
        onChange={({ target }) => onChange(target.value)}
        {...input}
      />
      <small id={`${id}-note`} role={error ? 'alert' : undefined}>
        {error ?? hint}
      </small>
    </div>
  );
};
