import type { RentalView } from '@intercity/api-client';
import type { Instant } from '@intercity/domain/cairo-time';
import { mayDo, type Situation } from '@intercity/domain/rental-actions';
import { overdueFrom } from '@intercity/domain/rental-deadlines';
import { stageOf } from '@intercity/domain/rental-inspections';
import { useMe } from '../../api/account';
import { useNow } from '../../hooks/useNow';
import type { rentals } from '../../i18n/en/rentals';
import type { Tone } from '../../theme/accent';

export interface RentalSituation extends Situation {
  rental: RentalView;
}

export interface SituationProps {
  situation: RentalSituation;
}

/** Where a rental stands, in finer steps than its status. */
interface Phase {
  name: keyof (typeof rentals)['phases'];
  tone: Tone;
  /** The time that its explanation mentions. */
  at?: Instant;
}

export function useSituation(rental: RentalView): RentalSituation {
  return { rental, role: useMe().id === rental.renterId ? 'renter' : 'owner', now: useNow() };
}

function phaseUnderWay(situation: RentalSituation, stage: 'handover' | 'return'): Phase {
  const { rental, role, now } = situation;
  const record = rental[stage];
  if (record) {
    return record.recordedBy === role
      ? { name: `${stage}_sent`, tone: 'accent', at: record.answerBy }
      : { name: `${stage}_to_check`, tone: 'warning', at: record.answerBy };
  }
  if (stage === 'handover') {
    const name = mayDo('inspect', situation) ? 'pickup' : 'confirmed';
    return { name, tone: 'success', at: rental.pickupAt };
  }
  return now >= overdueFrom(rental)
    ? { name: 'overdue', tone: 'danger', at: rental.returnAt }
    : { name: 'active', tone: 'accent', at: rental.returnAt };
}

export function phaseOf(situation: RentalSituation): Phase {
  const { status, ending, disputes, answerBy, claimBy, claim } = situation.rental;
  const stage = stageOf(situation.rental);
  if (ending) return { name: ending, tone: 'neutral' };
  if (disputes.length > 0) return { name: 'disputed', tone: 'danger' };
  if (status === 'requested') return { name: 'requested', tone: 'warning', at: answerBy };
  if (stage) return phaseUnderWay(situation, stage);
  if (!claimBy) return { name: 'closed', tone: 'success' };
  if (claim) return { name: 'claimed', tone: 'warning', at: claim.answerBy };
  return { name: 'returned', tone: 'success', at: claimBy };
}
