import type { ReactNode } from 'react';
import { acceptRental, declineRental } from '../../api/rentals';
import { ActionButton } from '../../components/ActionButton';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';

interface AnswerButtonsProps {
  onAccept(): Promise<unknown>;
  onDecline(): Promise<unknown>;
}

export const AnswerButtons = ({ onAccept, onDecline }: AnswerButtonsProps): ReactNode => (
  <Row align="flex-end">
    <ActionButton grow label={t('rentals.answer.accept')} onPress={onAccept} />
    <ActionButton
      grow
      variant="secondary"
      label={t('rentals.answer.decline')}
      asks={{
        title: t('rentals.answer.declineTitle'),
        message: t('rentals.answer.declineMessage'),
        confirmLabel: t('rentals.answer.decline'),
        isDestructive: true,
      }}
      onPress={onDecline}
    />
  </Row>
);

export const RequestAnswer = ({ id }: { id: string }): ReactNode => (
  <AnswerButtons onAccept={() => acceptRental({ id })} onDecline={() => declineRental({ id })} />
);
