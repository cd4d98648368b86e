import { afterFee } from '@intercity/domain/money';
import { mayDo } from '@intercity/domain/rental-actions';
import { stageOf } from '@intercity/domain/rental-inspections';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';
import { Fact } from '../../../components/Fact';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';
import { ChatButton } from '../../Chat/ChatButton';
import { RequestAnswer } from '../AnswerButtons';
import { phaseOf, type RentalSituation } from '../situation';
import { ClaimAnswer } from './ClaimAnswer';
import { ReleaseButton } from './ReleaseButton';

interface StepButtonProps extends Omit<ButtonProps, 'onPress'> {
  screen: 'RentalInspection' | 'RentalCondition' | 'RentalClaim';
  rentalId: string;
}

const StepButton = ({ screen, rentalId, ...button }: StepButtonProps): ReactNode => {
  const navigation = useNavigation();
  return <Button {...button} onPress={() => navigation.navigate(screen, { rentalId })} />;
};

/** Between confirmation and handover, all that the two can do is arrange their meeting. */
export const onlyNeedsChat = (situation: RentalSituation): boolean =>
  phaseOf(situation).name === 'confirmed';

/** The step that the rental is waiting for from this person, if there is one. */
export function mainActionFor(situation: RentalSituation): ReactNode {
  const { rental } = situation;
  const stage = stageOf(rental);
  if (mayDo('answer_request', situation)) {
    return (
      <>
        <Fact
          isTotal
          label={t('rentals.money.willEarn')}
          value={formatMoney(afterFee(rental.amount))}
        />
        <RequestAnswer id={rental.id} />
      </>
    );
  }
  if (onlyNeedsChat(situation)) return <ChatButton kind="rental" id={rental.id} />;
  if (mayDo('accept_claim', situation)) return <ClaimAnswer situation={situation} />;
  if (stage && mayDo('confirm_inspection', situation)) {
    const label = t(`rentals.stages.${stage}.review`);
    return <StepButton screen="RentalCondition" rentalId={rental.id} label={label} />;
  }
  if (stage && !rental[stage] && mayDo('inspect', situation)) {
    const label = t(`rentals.stages.${stage}.record`);
    return (
      <StepButton screen="RentalInspection" rentalId={rental.id} icon="camera" label={label} />
    );
  }
  return (
    mayDo('claim', situation) && (
      <Row align="flex-start">
        <ReleaseButton grow rental={rental} label={t('rentals.claim.allGood')} />
        <StepButton
          grow
          screen="RentalClaim"
          rentalId={rental.id}
          variant="secondary"
          label={t('rentals.claim.make')}
        />
      </Row>
    )
  );
}
