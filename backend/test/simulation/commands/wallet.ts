import { toBank } from '../../support/payments';
import { Person } from '../model/person';
import { TopUp, type TopUpEnding } from '../model/top-up';
import { Withdrawal } from '../model/withdrawal';
import type { Gateway } from '../model/world';
import { on, SOME_WORDS } from './command';

/** Saying the same again is answered as before, and changes nothing. */
const endAsPayer = (gateway: Gateway, action: string, ending: TopUpEnding, weight: number) =>
  on(TopUp, weight, (topUp, dice) => {
    if (topUp.world.gateway !== gateway) return undefined;
    if (topUp.status === ending && dice.percent(95)) return undefined;
    return {
      by: topUp.payer,
      evenIfSuspended: gateway === 'transfer',
      path: `/top-ups/${topUp.id}/${action}`,
      isAllowed: ['pending', ending].includes(topUp.statusByNow),
      apply: () => topUp.end(ending),
    };
  });

const endAsOperator = (action: 'confirm' | 'reject', weight: number) =>
  on(TopUp, weight, (topUp) => {
    if (topUp.world.gateway !== 'transfer') return undefined;
    return {
      by: 'operator',
      path: `/admin/top-ups/${topUp.id}/${action}`,
      body: action === 'confirm' ? { bankReference: topUp.label } : { reason: SOME_WORDS },
      isAllowed: topUp.status === 'pending',
      apply: () => topUp.end(action === 'confirm' ? 'done' : 'failed'),
    };
  });

export const WALLET_COMMANDS = {
  'start a top-up': on(Person, 8, (payer, dice) => {
    const pounds = dice.percent(85) ? dice.between(50, 5000) : dice.pick([49, 50, 10_000, 10_001]);
    return {
      by: payer,
      path: '/top-ups',
      body: { amount: pounds * 100 },
      isAllowed: pounds >= 50 && pounds <= 10_000,
      apply: ({ id }) => payer.world.add(new TopUp(payer, pounds * 100), id),
    };
  }),

  'confirm a top-up': endAsPayer('local', 'confirm', 'done', 24),
  'fail a top-up': endAsPayer('local', 'fail', 'failed', 4),
  'cancel a top-up': endAsPayer('local', 'cancel', 'cancelled', 4),
  'abandon a transfer': endAsPayer('transfer', 'abandon', 'cancelled', 2),
  'confirm a transfer': endAsOperator('confirm', 12),
  'reject a transfer': endAsOperator('reject', 2),

  'request a withdrawal': on(Person, 4, (owner, dice) => {
    const amount = dice.percent(90) ? dice.upTo(owner.balance) : dice.pick([9999, 10_000]);
    return {
      by: owner,
      evenIfSuspended: true,
      path: '/withdrawals',
      body: toBank(amount),
      isAllowed: amount >= 10_000 && amount <= owner.balance,
      apply: ({ id }) => owner.world.add(new Withdrawal(owner, amount), id),
    };
  }),

  'pay a withdrawal': on(Withdrawal, 5, (withdrawal) => ({
    by: 'operator',
    path: `/admin/withdrawals/${withdrawal.id}/pay`,
    body: { reference: withdrawal.label },
    isAllowed: withdrawal.isPayable,
    apply: () => withdrawal.decide('paid'),
  })),

  'reject a withdrawal': on(Withdrawal, 2, (withdrawal) => ({
    by: 'operator',
    path: `/admin/withdrawals/${withdrawal.id}/reject`,
    body: { reason: SOME_WORDS },
    isAllowed: withdrawal.status === 'requested',
    apply: () => withdrawal.decide('rejected'),
  })),
};
