import { useAction, type Form as FormState } from '@intercity/mobile/shared';
import type { PropsWithChildren, ReactNode } from 'react';
import { useIsOnline } from '../api/live';
import { appText, errorText } from '../i18n';
import { Button, type ButtonProps } from './Button';
import { Callout } from './Callout';

export { useForm } from '@intercity/mobile/shared';

interface FormProps<Values> extends PropsWithChildren, Pick<ButtonProps, 'label' | 'variant'> {
  form: Pick<FormState<unknown, Values>, 'submit'>;
  onSubmit(values: Values): Promise<unknown>;
}

/** Fields, then any error that belongs to none of them, then the one button. */
export const Form = <Values,>({
  form,
  onSubmit,
  label,
  variant = 'primary',
  children,
}: FormProps<Values>): ReactNode => {
  const isOnline = useIsOnline();
  const { run, isPending, error } = useAction(() => form.submit(onSubmit));
  return (
    <form
      noValidate
      className="stack"
      onSubmit={(event) => {
        event.preventDefault();
        run();
      }}
    >
      {children}
      {error && <Callout tone="danger" message={errorText(error)} />}
      <Button
        type="submit"
        label={label}
        variant={variant}
        aria-busy={isPending}
        disabled={isPending || !isOnline}
      />
      {!isOnline && <small>{appText('common.offline.needed')}</small>}
    </form>
  );
};
