import type { Ticket } from '@intercity/api-client';
import { optional, readText } from '@intercity/domain/input';
import { REASON_LENGTH } from '@intercity/domain/limits';
import { type ReactNode, useState } from 'react';
import { acceptBooking, declineBooking } from '../../api/bookings';
import { ActionButton } from '../../components/ActionButton';
import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { TextField } from '../../components/inputs/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatTimeLeft } from '../../i18n/format';

const READERS = { reason: optional((typed) => readText(typed, REASON_LENGTH)) };

export const RequestAnswer = ({ booking: { id, answerBy } }: { booking: Ticket }): ReactNode => {
  const left = formatTimeLeft(answerBy, useNow());
  const [isDeclining, setDeclining] = useState(false);
  const form = useForm({ reason: '' }, READERS);

  const accept = useAction(async () => {
    await acceptBooking({ id });
    showToast(t('bookings.request.accepted'));
  });

  return (
    <>
      <Text variant="label" tone="warning">
        {t('bookings.request.timeLeft', { left })}
      </Text>
      <ActionRow buttons={[{ compact: true, label: t('bookings.request.accept'), action: accept }]}>
        <Button
          grow
          compact
          variant="secondary"
          label={t('bookings.request.decline')}
          onPress={() => setDeclining(true)}
        />
      </ActionRow>
      <Sheet
        title={t('bookings.request.declineTitle')}
        isOpen={isDeclining}
        onClose={() => setDeclining(false)}
      >
        <TextField
          multiline
          label={t('bookings.request.reason')}
          hint={t('bookings.request.declineHint')}
          {...form.bind('reason')}
        />
        <ActionButton
          variant="danger"
          label={t('bookings.request.confirmDecline')}
          onPress={() => form.submit((body) => declineBooking({ id, body }))}
        />
      </Sheet>
    </>
  );
};
