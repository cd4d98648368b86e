import type { CarTerms } from './car';
import { DAY, HOUR } from './time';

export const CLAIM_TIME = 48 * HOUR;

export interface ClaimChoices {
  forLateDays: boolean;
  forExtraKm: boolean;
  fuel: number;
  damage: number;
}

interface Use {
  days: number;
  km: number;
  timeBeyondGrace: number;
}

export interface ClaimSums {
  amount: number;
  /** Beyond the deposit, an operator can award only what was priced at booking. */
  largestAward: number;
}

export function sumsOfClaim(terms: CarTerms, use: Use, choices: ClaimChoices): ClaimSums {
  const lateDays = choices.forLateDays ? Math.max(0, Math.ceil(use.timeBeyondGrace / DAY)) : 0;
  const allowedKm = (terms.dailyKm ?? Infinity) * (use.days + lateDays);
  const extraKm = choices.forExtraKm ? Math.max(0, use.km - allowedKm) : 0;
  const priced = lateDays * terms.dailyRate + extraKm * terms.extraKmRate;
  const unpriced = choices.fuel + choices.damage;
  return {
    amount: (priced + unpriced) * 100,
    largestAward: (priced + Math.min(unpriced, terms.deposit)) * 100,
  };
}
