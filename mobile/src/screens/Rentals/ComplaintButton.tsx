import type { RentalComplaint } from '@intercity/api-client';
import { type DisputeReason, REPORT_NOTE_LENGTH } from '@intercity/domain/cases';
import { readText } from '@intercity/domain/input';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { TextField } from '../../components/inputs/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { discardDraft, draftOr, useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { EvidenceField } from './EvidenceField';

interface ComplaintButtonProps {
  rentalId: string;
  reason: DisputeReason;
  label: string;
  onSend(complaint: RentalComplaint): Promise<unknown>;
  grow?: boolean;
}

/** Asks what happened, and puts the rental before an operator. */
export const ComplaintButton = ({
  rentalId,
  reason,
  label,
  onSend,
  grow,
}: ComplaintButtonProps): ReactNode => {
  const [isOpen, setOpen] = useState(false);
  const [isUploading, setUploading] = useState(false);
  const close = (): void => setOpen(false);
  const draftKey = `${rentalId}/${reason}`;
  const form = useForm(draftOr(draftKey, { note: '', photoUrls: [] as string[] }), {
    note: (note) => readText(note, REPORT_NOTE_LENGTH),
  });
  useDraft(draftKey, form);
  const send = (): Promise<void> =>
    form.submit(async (complaint) => {
      await onSend(complaint);
      discardDraft(draftKey);
      close();
    });
  return (
    <>
      <Button grow={grow} variant="secondary" label={label} onPress={() => setOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={close}>
        <Text tone="muted">{t('rentals.complaint.hint')}</Text>
        <TextField {...form.bind('note')} multiline label={t('rentals.complaint.note')} />
        <EvidenceField
          {...form.bind('photoUrls')}
          rentalId={rentalId}
          label={t('common.optional', { label: t('rentals.complaint.photos') })}
          onBusyChange={setUploading}
        />
        <ActionButton
          label={t('rentals.complaint.send')}
          disabledReason={isUploading ? t('common.photo.wait') : undefined}
          onPress={send}
        />
      </Sheet>
    </>
  );
};
