import type { PayoutView } from '@intercity/api-client';
import { useRef, useState } from 'react';
import { send } from '../../api/client';
import { showFailure, showSuccess } from '../../components/Toast';
import { t } from '../../i18n';

interface PayoutRun {
  /** As it was before this operator reserved it. */
  current: PayoutView | undefined;
  open(payout: PayoutView): Promise<void>;
  pay(payout: PayoutView, reference: string): Promise<void>;
  stop(): void;
}

export const isWithColleague = ({ reservation }: PayoutView): boolean =>
  reservation !== null && !reservation.isMine && !reservation.hasLapsed;

export const isPayable = (payout: PayoutView): boolean =>
  payout.obstacle === null && !isWithColleague(payout);

/** Pays down the queue, reserving each withdrawal before it opens. */
export function usePayoutRun(queue: PayoutView[]): PayoutRun {
  const [current, setCurrent] = useState<PayoutView>();
  const isStopped = useRef(false);

  const open = async (payout: PayoutView): Promise<void> => {
    await send('reserveWithdrawal', { id: payout.id });
    isStopped.current = false;
    setCurrent(payout);
  };

  const pay = async ({ id, amount, user }: PayoutView, reference: string): Promise<void> => {
    await send('payWithdrawal', { id, body: { reference } });
    showSuccess(t('payments.paid', { amount, name: user.name }));
    const next = queue.find((payout) => payout.id > id && isPayable(payout));
    if (next && !isStopped.current) await open(next).catch(() => setCurrent(undefined));
    else setCurrent(undefined);
  };

  const stop = (): void => {
    if (current) send('releaseWithdrawal', { id: current.id }).catch(showFailure);
    isStopped.current = true;
    setCurrent(undefined);
  };

  return { current, open, pay, stop };
}
