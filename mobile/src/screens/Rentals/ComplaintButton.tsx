import { REPORT_NOTE_LENGTH } from '@intercity/domain/cases';
import { readText } from '@intercity/domain/input';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { TextField } from '../../components/inputs/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';

interface ComplaintButtonProps {
  label: string;
  onSend(complaint: { note: string }): Promise<unknown>;
  grow?: boolean;
}

/** Asks what happened, and puts the rental before an operator. */
export const ComplaintButton = ({ label, onSend, grow }: ComplaintButtonProps): ReactNode => {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const form = useForm({ note: '' }, { note: (note) => readText(note, REPORT_NOTE_LENGTH) });
  return (
    <>
      <Button grow={grow} variant="secondary" label={label} onPress={() => setOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={close}>
        <Text tone="muted">{t('rentals.complaint.hint')}</Text>
        <TextField {...form.bind('note')} multiline label={t('rentals.complaint.note')} />
        <ActionButton
          label={t('rentals.complaint.send')}
          onPress={() => form.submit((complaint) => onSend(complaint).then(close))}
        />
      </Sheet>
    </>
  );
};
