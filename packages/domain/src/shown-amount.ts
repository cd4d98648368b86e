// A caller may say what the person was shown, so that no other amount moves unseen.
import type { ErrorCode } from './codes';
import type { Piastres } from './money';
import { Refusal } from './refusal';

type Check = (shown: Piastres | undefined, actual: Piastres) => void;

const checkOf =
  (code: ErrorCode, detail: string, field: string): Check =>
  (shown, actual) => {
    if ((shown ?? actual) !== actual) throw new Refusal(code, { [detail]: actual }).at(field);
  };

export const assertPriceShown = checkOf('PRICE_CHANGED', 'amount', 'expectedAmount');
export const assertDepositShown = checkOf('DEPOSIT_CHANGED', 'deposit', 'expectedDeposit');
export const assertRefundShown = checkOf('REFUND_CHANGED', 'refund', 'expectedRefund');
