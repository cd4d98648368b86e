import type { DisputeReason } from './cases';
import { Refusal } from './refusal';
import { handoverOpensAt, noShowFrom } from './rental-deadlines';
import { openInspectionOf } from './rental-inspections';
import { MAX_RENTAL_DAYS } from './rental-terms';
import { isUnderWay, type Moment, otherRole, type RentalRole, type RentalState } from './rentals';

export interface Situation {
  rental: RentalState;
  role: RentalRole;
  now: Date;
}

interface ActionRule {
  /** Either side, if left out. */
  by?: RentalRole;
  when(situation: Situation): boolean;
}

const isAhead = (moment: Moment | null | undefined, now: Date): boolean =>
  Boolean(moment && now < new Date(moment));

/** Silence has confirmed the return, whether or not the sweep has come yet. */
function isReturnFinal({ rental, now }: Situation): boolean {
  if (!rental.return || rental.disputes.includes('return_disputed')) return false;
  return !isAhead(rental.return.answerBy, now);
}

const isAskedToConfirm = ({ rental, role }: Situation): boolean =>
  openInspectionOf(rental)?.inspection.recordedBy === otherRole(role);

export const noShowReportedBy = (role: RentalRole): DisputeReason => `${otherRole(role)}_no_show`;

const RULES = {
  answer_request: {
    by: 'owner',
    when: ({ rental, now }) => rental.status === 'requested' && isAhead(rental.answerBy, now),
  },
  cancel: {
    when: ({ rental: { status, handover }, role }) =>
      status === 'confirmed' ? !handover : status === 'requested' && role === 'renter',
  },
  report_no_show: {
    when: ({ rental, role, now }) =>
      rental.status === 'confirmed' &&
      !rental.handover &&
      now >= noShowFrom(rental) &&
      !rental.disputes.includes(noShowReportedBy(role)),
  },
  inspect: {
    when: (situation) =>
      isUnderWay(situation.rental) &&
      situation.now >= handoverOpensAt(situation.rental) &&
      !isAskedToConfirm(situation) &&
      !isReturnFinal(situation),
  },
  confirm_inspection: { when: isAskedToConfirm },
  dispute_inspection: {
    when: (situation) =>
      isAskedToConfirm(situation) &&
      openInspectionOf(situation.rental)?.inspection.status === 'pending' &&
      !isReturnFinal(situation),
  },
  extend: {
    by: 'renter',
    when: ({ rental }) =>
      isUnderWay(rental) && !rental.return && !rental.extension && rental.days < MAX_RENTAL_DAYS,
  },
  withdraw_extension: { by: 'renter', when: ({ rental }) => rental.extension !== null },
  answer_extension: {
    by: 'owner',
    when: ({ rental, now }) => isAhead(rental.extension?.answerBy, now),
  },
  claim: { by: 'owner', when: ({ rental, now }) => !rental.claim && isAhead(rental.claimBy, now) },
  release_deposit: { by: 'owner', when: ({ rental }) => rental.claimBy !== null },
  accept_claim: {
    by: 'renter',
    when: ({ rental }) => rental.claim !== null && rental.claimBy !== null,
  },
  dispute_claim: { by: 'renter', when: ({ rental }) => rental.claim?.status === 'pending' },
} satisfies Record<string, ActionRule>;

export type RentalAction = keyof typeof RULES;

function isOpenTo(role: RentalRole, action: RentalAction): boolean {
  const { by = role }: ActionRule = RULES[action];
  return by === role;
}

/** A dispute takes no action away: the two sides can still settle it, or one can give in. */
export function mayDo(action: RentalAction, situation: Situation): boolean {
  return isOpenTo(situation.role, action) && RULES[action].when(situation);
}

export function assertMayDo(action: RentalAction, situation: Situation): void {
  if (!isOpenTo(situation.role, action)) throw new Refusal('FORBIDDEN');
  if (!mayDo(action, situation)) {
    throw new Refusal('WRONG_STATUS', { status: situation.rental.status });
  }
}
