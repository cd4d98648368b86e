import { afterFee } from '@intercity/domain/money';
import { mayDo } from '@intercity/domain/rental-actions';
import type { ReactNode } from 'react';
import { acceptExtension, declineExtension, withdrawExtension } from '../../../api/rentals';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { t } from '../../../i18n';
import { formatDate, formatMoney, formatTimeLeft } from '../../../i18n/format';
import { AnswerButtons } from '../AnswerButtons';
import type { SituationProps } from '../situation';

export const ExtensionCard = ({ situation }: SituationProps): ReactNode => {
  const { id, extension } = situation.rental;
  if (!extension) return null;
  const answer = { id, body: { extensionId: extension.id } };
  return (
    <Card title={t('rentals.extension.waiting')} tone="warning">
      <Fact label={t('rentals.extension.lastDay')} value={formatDate(extension.endDate)} />
      <Fact
        label={t('rentals.extension.timeLeft')}
        value={formatTimeLeft(extension.answerBy, situation.now)}
      />
      {mayDo('answer_extension', situation) && (
        <>
          <Fact
            isTotal
            label={t('rentals.extension.earning')}
            value={formatMoney(afterFee(extension.amount))}
          />
          <AnswerButtons
            onAccept={() => acceptExtension(answer)}
            onDecline={() => declineExtension(answer)}
          />
        </>
      )}
      {mayDo('withdraw_extension', situation) && (
        <ActionButton
          compact
          variant="secondary"
          label={t('rentals.extension.withdraw')}
          onPress={() => withdrawExtension({ id })}
        />
      )}
    </Card>
  );
};
