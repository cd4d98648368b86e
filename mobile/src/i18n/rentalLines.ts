// A rental's facts in words, for the screens, the printed summary and the operators' console.
import type { RentalView } from '@intercity/api-client';
import { afterFee, FEE_PERCENT, feeOn, piastres } from '@intercity/domain/money';
import {
  costOf,
  depositOf,
  earningOf,
  kmDrivenOf,
  lateDaysOf,
  splitClaim,
} from '@intercity/domain/rental-money';
import type { ClaimItems, Inspection, RentalRole } from '@intercity/domain/rentals';
import { t } from '.';
import { formatDateTime, formatMoney, formatPlace, formatPounds, isolated } from './format';
import { deductionIfAny, type Line, linesOf, moneyIfAny, settledLines, totalLine } from './lines';

type Price = Pick<RentalView, 'days' | 'amount' | 'terms'>;
type Plan = Price & Pick<RentalView, 'pickupAt' | 'returnAt'>;

export const formatKm = (km: number): string =>
  t('common.units.km', { km: km.toLocaleString('en-US') });
export const formatFuel = (percent: number): string => `${percent}%`;
const formatDays = (count: number): string => t('common.units.days', { count });

export function planLines({ pickupAt, returnAt, days, terms }: Plan): Line[] {
  const { dailyKm, extraKmRate } = terms;
  return linesOf(
    [t('rentals.plan.pickup'), formatDateTime(pickupAt)],
    [t('rentals.plan.return'), formatDateTime(returnAt)],
    [
      t('rentals.plan.includedKm'),
      dailyKm ? formatKm(dailyKm * days) : t('rentals.plan.unlimited'),
    ],
    [t('rentals.plan.extraKmRate'), dailyKm !== null && formatPounds(extraKmRate)],
  );
}

export function whereaboutsLines({ car }: RentalView): Line[] {
  return linesOf(
    [t('rentals.plan.city'), formatPlace(car.cityPlaceId)],
    [t('rentals.plan.address'), car.handoverAddress && isolated(car.handoverAddress)],
    [t('rentals.plan.plate'), car.plate && isolated(car.plate)],
  );
}

export function rentLine({ days, amount, terms }: Price): Line {
  const label = t('rentals.money.rent', { days: formatDays(days), rate: terms.dailyRate });
  return { label, value: formatMoney(amount) };
}

export function priceLines(plan: Price): Line[] {
  const { deposit } = plan.terms;
  return [
    rentLine(plan),
    ...linesOf([t('rentals.money.deposit'), deposit > 0 && formatPounds(deposit)]),
  ];
}

function renterReceipt(rental: RentalView, laterRefund: number): Line[] {
  const { amount, paid, claim, claimBy, extension, endedAt } = rental;
  if (!endedAt) {
    return [
      ...priceLines(rental),
      ...linesOf([t('rentals.money.extension'), moneyIfAny(extension?.amount)]),
      totalLine(t('rentals.money.held'), amount + depositOf(rental) + (extension?.amount ?? 0)),
    ];
  }
  const claimPaid = claim?.paid ?? piastres(0);
  return [
    ...priceLines(rental),
    ...linesOf(
      [t('rentals.money.refund'), deductionIfAny(amount - paid)],
      [t('rentals.money.claim'), moneyIfAny(claimPaid)],
      [
        t(claimBy ? 'rentals.money.depositHeld' : 'rentals.money.depositBack'),
        deductionIfAny(splitClaim(rental, claimPaid).depositLeft),
      ],
    ),
    ...settledLines(t('rentals.money.paid'), costOf(rental), laterRefund),
  ];
}

function ownerReceipt(rental: RentalView, laterRefund: number): Line[] {
  const { amount, paid, claim, endedAt } = rental;
  return [
    rentLine(rental),
    ...linesOf(
      [t('rentals.money.refund'), endedAt && deductionIfAny(amount - paid)],
      [
        t('rentals.money.fee', { percent: FEE_PERCENT }),
        deductionIfAny(feeOn(endedAt ? paid : amount)),
      ],
      [t('rentals.money.claim'), moneyIfAny(claim?.paid)],
    ),
    ...(endedAt
      ? settledLines(t('rentals.money.earned'), earningOf(rental), laterRefund)
      : [totalLine(t('rentals.money.willEarn'), afterFee(amount))]),
  ];
}

export const receiptLines = (rental: RentalView, role: RentalRole, laterRefund = 0): Line[] =>
  (role === 'renter' ? renterReceipt : ownerReceipt)(rental, laterRefund);

export function inspectionLines(inspection: Inspection): Line[] {
  return linesOf(
    [
      t(`rentals.condition.recordedBy.${inspection.recordedBy}`),
      formatDateTime(inspection.recordedAt),
    ],
    [t('rentals.condition.odometer'), formatKm(inspection.odometer)],
    [t('rentals.condition.fuel'), formatFuel(inspection.fuelPercent)],
    [t('rentals.condition.note'), inspection.note && isolated(inspection.note)],
  );
}

/** What the two records add up to. */
export function usageLines(rental: RentalView): Line[] {
  const [km, lateDays] = [kmDrivenOf(rental), lateDaysOf(rental)];
  return linesOf(
    [t('rentals.condition.driven'), km !== null && formatKm(km)],
    [t('rentals.condition.late'), lateDays > 0 && formatDays(lateDays)],
  );
}

export function claimLines(claim: ClaimItems): Line[] {
  return [
    ...linesOf(
      [t('rentals.claim.late', { days: formatDays(claim.lateDays) }), moneyIfAny(claim.lateAmount)],
      [
        t('rentals.claim.extraKm', { km: formatKm(claim.extraKm) }),
        moneyIfAny(claim.extraKmAmount),
      ],
      [t('rentals.claim.fuel'), moneyIfAny(claim.fuelAmount)],
      [t('rentals.claim.damage'), moneyIfAny(claim.damageAmount)],
    ),
    totalLine(t('rentals.claim.total'), claim.amount),
  ];
}

export function licenceText({ renter, licenceSeen }: RentalView): string {
  if (renter.licenceVerified) return t('rentals.licence.approved');
  return t(licenceSeen ? 'rentals.licence.seen' : 'rentals.licence.unchecked');
}
