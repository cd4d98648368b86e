import { readBankReference } from '@intercity/domain/banking';
import type { ReactNode } from 'react';
import { Form, useForm } from '../../components/Form';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';

interface ReferenceFormProps {
  label: string;
  hint: string;
  onSubmit(reference: string): Promise<unknown>;
}

export const ReferenceForm = ({ label, hint, onSubmit }: ReferenceFormProps): ReactNode => {
  const form = useForm({ reference: '' }, { reference: readBankReference });
  return (
    <Form
      form={form}
      variant="success"
      label={label}
      onSubmit={({ reference }) => onSubmit(reference)}
    >
      <TextField
        {...form.bind('reference')}
        label={t('payments.bankReference')}
        hint={hint}
        dir="ltr"
        autoComplete="off"
        autoFocus
      />
    </Form>
  );
};
