// The parts that summaries and receipts are made of.
import { piastres, poundsFigure } from '@intercity/domain/money';
import { t } from '.';
import { formatMoney, leftToRight } from './format';

export interface Line {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** Leaves out whatever has no value. */
export const linesOf = (...pairs: [label: string, value: string | false | null][]): Line[] =>
  pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));

export const moneyIfAny = (amount = 0): string | false =>
  amount > 0 && formatMoney(piastres(amount));

export function formatChange(change: number): string {
  const figure = (change > 0 ? '+' : '−') + poundsFigure(piastres(Math.abs(change)));
  return t('common.units.money', { figure: leftToRight(figure) });
}

export const deductionIfAny = (amount: number): string | false =>
  amount > 0 && formatChange(-amount);

export const totalLine = (label: string, amount: number): Line => ({
  label,
  value: formatMoney(piastres(amount)),
  isTotal: true,
});

/** Ends the receipt of what was paid or earned, less what an operator refunded afterwards. */
export const settledLines = (label: string, amount: number, laterRefund: number): Line[] => [
  ...linesOf([t('wallet.statement.refundedByUs'), deductionIfAny(laterRefund)]),
  // A payee can be charged the whole payment, which is more than they earned from it.
  amount < laterRefund
    ? totalLine(t('wallet.statement.netCharge'), laterRefund - amount)
    : totalLine(label, amount - laterRefund),
];
