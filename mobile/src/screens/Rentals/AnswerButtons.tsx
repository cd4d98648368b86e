import type { ReactNode } from 'react';
import { acceptRental, declineRental } from '../../api/rentals';
import { ActionRow } from '../../components/ActionRow';
import { confirm } from '../../components/ConfirmModal';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

interface AnswerButtonsProps {
  onAccept(): Promise<unknown>;
  onDecline(): Promise<unknown>;
}

const askToDecline = (): Promise<boolean> =>
  confirm({
    title: t('rentals.answer.declineTitle'),
    message: t('rentals.answer.declineMessage'),
    confirmLabel: t('rentals.answer.decline'),
    isDestructive: true,
  });

export const AnswerButtons = ({ onAccept, onDecline }: AnswerButtonsProps): ReactNode => {
  const accept = useAction(onAccept);
  const decline = useAction(async () => (await askToDecline()) && onDecline());
  return (
    <ActionRow
      buttons={[
        { label: t('rentals.answer.accept'), action: accept },
        { label: t('rentals.answer.decline'), action: decline, variant: 'secondary' },
      ]}
    />
  );
};

export const RequestAnswer = ({ id }: { id: string }): ReactNode => (
  <AnswerButtons onAccept={() => acceptRental({ id })} onDecline={() => declineRental({ id })} />
);
