import type { ReactNode } from 'react';
import { acceptRental, declineRental } from '../../api/rentals';
import { ActionButton } from '../../components/ActionButton';
import { confirm } from '../../components/ConfirmModal';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';

interface AnswerButtonsProps {
  onAccept(): Promise<unknown>;
  onDecline(): Promise<unknown>;
}

export const AnswerButtons = ({ onAccept, onDecline }: AnswerButtonsProps): ReactNode => {
  const decline = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('rentals.answer.declineTitle'),
      message: t('rentals.answer.declineMessage'),
      confirmLabel: t('rentals.answer.decline'),
      isDestructive: true,
    });
    if (isSure) await onDecline();
  };
  return (
    <Row align="flex-end">
      <ActionButton grow label={t('rentals.answer.accept')} onPress={onAccept} />
      <ActionButton
        grow
        variant="secondary"
        label={t('rentals.answer.decline')}
        onPress={decline}
      />
    </Row>
  );
};

export const RequestAnswer = ({ id }: { id: string }): ReactNode => (
  <AnswerButtons onAccept={() => acceptRental({ id })} onDecline={() => declineRental({ id })} />
);
