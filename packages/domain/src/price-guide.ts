import { type Range, SEAT_PRICE_POUNDS } from './limits';
import {
  FEE_PERCENT,
  type Piastres,
  piastres,
  PIASTRES_PER_POUND,
  type Pounds,
  pounds,
} from './money';

/** The figures behind the guide, which an operator can change. */
export interface RunningCosts {
  fuelPerLitre: Piastres;
  litresPer100Km: number;
  wearPerKm: Piastres;
}

interface TripCost {
  fuel: Pounds;
  wear: Pounds;
  tolls: Pounds;
  total: Pounds;
}

type PriceLevel = 'low' | 'fair' | 'high';

/** 92 octane in March 2026. Consumption and wear are assumptions. */
export const DEFAULT_RUNNING_COSTS: RunningCosts = {
  fuelPerLitre: piastres(2225),
  litresPer100Km: 8,
  wearPerKm: piastres(220),
};

export const FUEL_POUNDS_PER_LITRE: Range = { min: 1, max: 500 };
export const LITRES_PER_100_KM: Range = { min: 1, max: 40 };
export const WEAR_POUNDS_PER_KM: Range = { min: 0, max: 100 };
export const TOLLS_POUNDS: Range = { min: 0, max: 2000 };

const PRICE_STEP = 5;
const FAIR_MARGIN = 0.2;

export function tripCost(costs: RunningCosts, km: number, tolls: Pounds): TripCost {
  const overTheRoad = (perKm: number): Pounds =>
    pounds(Math.round((km * perKm) / PIASTRES_PER_POUND));
  const fuel = overTheRoad((costs.fuelPerLitre * costs.litresPer100Km) / 100);
  const wear = overTheRoad(costs.wearPerKm);
  return { fuel, wear, tolls, total: pounds(fuel + wear + tolls) };
}

/** With every seat sold, the driver bears one equal share of the cost after the fee. */
export function suggestedSeatPrice(cost: Pounds, seats: number): Pounds {
  const exact = cost / (seats + 1) / (1 - FEE_PERCENT / 100);
  const rounded = Math.round(exact / PRICE_STEP) * PRICE_STEP;
  return pounds(Math.min(Math.max(rounded, SEAT_PRICE_POUNDS.min), SEAT_PRICE_POUNDS.max));
}

export function priceLevel(price: Pounds, suggested: Pounds): PriceLevel {
  if (Math.abs(price - suggested) <= suggested * FAIR_MARGIN) return 'fair';
  return price < suggested ? 'low' : 'high';
}
