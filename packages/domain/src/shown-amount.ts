// A caller may say what the person was shown, so that no other amount moves unseen.
import type { Piastres } from './money';
import { Refusal } from './refusal';

export function assertPriceShown(shown: Piastres | undefined, amount: Piastres): void {
  if ((shown ?? amount) !== amount)
    throw new Refusal('PRICE_CHANGED', { amount }).at('expectedAmount');
}

export function assertRefundShown(shown: Piastres | undefined, refund: Piastres): void {
  if ((shown ?? refund) !== refund)
    throw new Refusal('REFUND_CHANGED', { refund }).at('expectedRefund');
}
