import { readText } from '@intercity/domain/input';
import { REASON_LENGTH } from '@intercity/domain/limits';
import type { ReactNode } from 'react';
import type { ButtonProps } from './Button';
import { Form, useForm } from './Form';
import { TextField } from './TextField';

interface ReasonFormProps extends Pick<ButtonProps, 'label' | 'variant'> {
  question: string;
  hint: string;
  onSubmit(reason: string): Promise<unknown>;
}

/** For a decision that the operator explains in their own words. */
export const ReasonForm = ({ question, hint, onSubmit, ...button }: ReasonFormProps): ReactNode => {
  const form = useForm({ reason: '' }, { reason: (reason) => readText(reason, REASON_LENGTH) });
  return (
    <Form {...button} form={form} onSubmit={({ reason }) => onSubmit(reason)}>
      <TextField {...form.bind('reason')} label={question} hint={hint} multiline />
    </Form>
  );
};
