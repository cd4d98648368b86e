/** Whole Egyptian pounds: what people type as a price. */
export type Pounds = number & { readonly unit: 'pounds' };
/** Hundredths of a pound: what the ledger counts. */
export type Piastres = number & { readonly unit: 'piastres' };

export const PIASTRES_PER_POUND = 100;
export const FEE_PERCENT = 10;

export const pounds = (count: number): Pounds => count as Pounds;
export const piastres = (count: number): Piastres => count as Piastres;

/** The cost of `quantity` seats or days at a whole-pound price. */
export function toPiastres(price: Pounds, quantity = 1): Piastres {
  return piastres(price * quantity * PIASTRES_PER_POUND);
}

export function roundUpToPounds(amount: Piastres): Pounds {
  return pounds(Math.ceil(amount / PIASTRES_PER_POUND));
}

export function totalOf(amounts: readonly Piastres[]): Piastres {
  return piastres(amounts.reduce((sum: number, amount) => sum + amount, 0));
}

export function feeOn(payment: Piastres): Piastres {
  return piastres(Math.floor((payment * FEE_PERCENT) / 100));
}

export function afterFee(payment: Piastres): Piastres {
  return piastres(payment - feeOn(payment));
}

// Made once, since making one is slow on a phone.
const WHOLE = new Intl.NumberFormat('en-US');
const WITH_PIASTRES = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

/** `1,250` or `1,250.50`: the figure in pounds, without a currency name. */
export function poundsFigure(amount: Piastres): string {
  const figures = amount % PIASTRES_PER_POUND === 0 ? WHOLE : WITH_PIASTRES;
  return figures.format(amount / PIASTRES_PER_POUND);
}
