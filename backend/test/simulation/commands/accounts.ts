import { toBank } from '../../support/payments';
import { Document } from '../model/document';
import { DOCUMENT_TYPES, peopleIn, Person } from '../model/person';
import { DAY } from '../model/time';
import { Withdrawal } from '../model/withdrawal';
import { on, SOME_WORDS } from './command';

/** Someone who leaves at once has no history to test, and somebody must stay. */
const mayThinkOfLeaving = ({ world, joinedAt }: Person): boolean =>
  world.now - joinedAt > DAY && peopleIn(world).length > 2;

export const ACCOUNT_COMMANDS = {
  // Those who joined verified have no documents, so a first one would start them afresh.
  'send a document': on(Person, 3, (owner) => {
    const type = DOCUMENT_TYPES.find((one) => !owner.approved.has(one));
    if (!type || owner.documentsAtJoining > 0) return undefined;
    return {
      by: owner,
      path: '/documents',
      upload: { type },
      isAllowed: true,
      apply: ({ id }) => owner.world.add(new Document(owner, type), id),
    };
  }),

  'approve a document': on(Document, 12, (document) => ({
    by: 'operator',
    path: `/admin/documents/${document.id}/approve`,
    body: { gender: document.owner.gender },
    isAllowed: document.status === 'pending',
    apply: () => document.decide('approved'),
  })),

  'reject a document': on(Document, 3, (document) => ({
    by: 'operator',
    path: `/admin/documents/${document.id}/reject`,
    body: { reason: SOME_WORDS },
    isAllowed: document.status === 'pending',
    apply: () => document.decide('rejected'),
  })),

  'revoke a document': on(Document, 1, (document) => ({
    by: 'operator',
    path: `/admin/documents/${document.id}/revoke`,
    body: { reason: SOME_WORDS },
    isAllowed: document.status === 'approved',
    apply: () => document.revoke(),
  })),

  'suspend an account': on(Person, 2, (person) => ({
    by: 'operator',
    path: `/admin/users/${person.id}/suspend`,
    body: { reason: SOME_WORDS },
    isAllowed: !person.isDeleted && !person.isSuspended,
    apply: () => person.suspend(),
  })),

  'restore an account': on(Person, 5, (person) => ({
    by: 'operator',
    path: `/admin/users/${person.id}/restore`,
    isAllowed: !person.isDeleted && person.isSuspended,
    apply: () => (person.isSuspended = false),
  })),

  'make a closing withdrawal': on(Person, 2, (owner, dice) => {
    if (!mayThinkOfLeaving(owner)) return undefined;
    const amount = owner.balance - (dice.percent(90) ? 0 : 1);
    return {
      by: owner,
      evenIfSuspended: true,
      path: '/me/closing-withdrawal',
      body: toBank(amount),
      isAllowed: owner.isIdle && amount > 0 && amount === owner.balance,
      apply: ({ id }) => owner.world.add(new Withdrawal(owner, amount, true), id),
    };
  }),

  'keep an account': on(Withdrawal, 2, (withdrawal) => {
    if (!withdrawal.isClosing || withdrawal.status !== 'requested') return undefined;
    return {
      by: withdrawal.owner,
      evenIfSuspended: true,
      path: '/me/closing-withdrawal/cancel',
      isAllowed: true,
      apply: () => withdrawal.decide('rejected'),
    };
  }),

  'delete an account': on(Person, 3, (person, dice) => {
    if (!mayThinkOfLeaving(person)) return undefined;
    const givesUpBalance = person.balance > 0 && dice.percent(70);
    return {
      by: person,
      evenIfSuspended: true,
      method: 'delete',
      path: givesUpBalance ? `/me?giveUp=${person.balance}` : '/me',
      isAllowed: person.isIdle && (givesUpBalance || person.balance === 0),
      apply: () => person.deleteAccount(),
    };
  }),
};
