import { mayDo } from '@intercity/domain/rental-actions';
import { splitClaim } from '@intercity/domain/rental-money';
import { type ReactNode, useState } from 'react';
import { acceptClaim, disputeClaim } from '../../../api/rentals';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Fact } from '../../../components/Fact';
import { Row } from '../../../components/Layout';
import { PayButton } from '../../../components/PayButton';
import { Sheet } from '../../../components/Sheet';
import { t } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';
import { ComplaintButton } from '../ComplaintButton';
import type { SituationProps } from '../situation';

export const ClaimAnswer = ({ situation }: SituationProps): ReactNode => {
  const { id, claim } = situation.rental;
  const [isPaying, setPaying] = useState(false);
  if (!claim) return null;
  const { fromDeposit, fromBalance, depositLeft } = splitClaim(situation.rental, claim.amount);
  const label = t('rentals.claim.pay', { amount: claim.amount });
  const pay = (): Promise<unknown> => acceptClaim({ id });

  return (
    <Row>
      <Button grow label={t('rentals.claim.accept')} onPress={() => setPaying(true)} />
      {mayDo('dispute_claim', situation) && (
        <ComplaintButton
          rentalId={id}
          reason="claim_disputed"
          grow
          label={t('rentals.dispute')}
          onSend={(body) => disputeClaim({ id, body })}
        />
      )}
      <Sheet title={t('rentals.claim.accept')} isOpen={isPaying} onClose={() => setPaying(false)}>
        {fromDeposit > 0 && (
          <Fact label={t('rentals.claim.fromDeposit')} value={formatMoney(fromDeposit)} />
        )}
        {depositLeft > 0 && (
          <Fact label={t('rentals.cancel.back.renter')} value={formatMoney(depositLeft)} />
        )}
        {fromBalance > 0 ? (
          <PayButton
            amount={fromBalance}
            totalLabel={t('rentals.claim.fromBalance')}
            label={label}
            onPay={pay}
          />
        ) : (
          <ActionButton label={label} onPress={pay} />
        )}
      </Sheet>
    </Row>
  );
};
