import { readChoice, readText } from '@intercity/domain/input';
import { REASON_LENGTH } from '@intercity/domain/limits';
import type { ReactNode } from 'react';
import { reasonText, t } from '../i18n';
import { ChoiceField } from './ChoiceField';
import { Form, useForm } from './Form';
import { TextField } from './TextField';
import { useShortcut } from './useShortcut';

const OWN_WORDS = 'own_words';

interface RejectionFormProps {
  label: string;
  readyReasons: readonly string[];
  onSubmit(reason: string): Promise<unknown>;
}

export const RejectionForm = ({ label, readyReasons, onSubmit }: RejectionFormProps): ReactNode => {
  const choices = [...readyReasons, OWN_WORDS];
  const form = useForm(
    { choice: '', reason: '' },
    {
      choice: (choice) => readChoice(choice, choices),
      reason: (typed, { choice }) =>
        choice === OWN_WORDS ? readText(typed, REASON_LENGTH) : choice,
    },
  );
  const choice = form.bind('choice');
  const keyOf = (option: string): string => String(choices.indexOf(option) + 1);
  useShortcut(choices.map(keyOf), (index) => choice.onChange(choices[index] ?? ''), {
    inDialog: true,
  });
  return (
    <Form form={form} variant="danger" label={label} onSubmit={({ reason }) => onSubmit(reason)}>
      <ChoiceField
        {...choice}
        stacked
        label={t('common.readyReason')}
        options={choices}
        labelOf={(option) => (option === OWN_WORDS ? t('common.ownWords') : reasonText(option))}
        shortcutOf={keyOf}
      />
      {choice.value === OWN_WORDS && (
        <TextField
          {...form.bind('reason')}
          label={t('common.reason')}
          hint={t('common.ownWordsHint')}
          multiline
          autoFocus
        />
      )}
    </Form>
  );
};
