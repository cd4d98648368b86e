import { pounds, toPiastres } from '@intercity/domain/money';
import { ACTORS, IDLE_BALANCE, USERS } from '../cast';
import type { World } from '../world';
import { CUSTOMER, type Entries, told } from './entry';

const PAYOUT = { amount: 10_000, method: 'mobile_wallet', accountDetails: '01001234567' };

export function accountEntries({ signIn, document }: World): Entries {
  const everything = toPiastres(pounds(IDLE_BALANCE));
  const leaving = {
    by: ['newcomer', 'stranger'],
    refusals: {
      customer: 'TRANSFER_STILL_OPEN',
      provider: 'REPORT_UNDER_REVIEW',
      companion: 'HAS_ACTIVE_BOOKING',
    },
    evenIfSuspended: true,
  } as const;

  return {
    checkLive: { by: ACTORS },
    checkReady: { by: ACTORS },
    getSupport: { by: ACTORS },
    getPrivacyPage: { by: ACTORS },
    getAccountDeletionPage: { by: ACTORS },

    requestCode: { by: ACTORS, body: { phone: signIn.phone } },
    verifyCode: { by: ACTORS, body: signIn },
    signOut: { by: USERS, evenIfSuspended: true },

    getMe: { by: USERS },
    updateMe: { by: USERS, body: { name: 'هدى سليم' } },
    getAgenda: { by: USERS },
    checkDeletion: { by: USERS },
    deleteMe: { ...leaving, query: { giveUp: everything } },
    requestClosingWithdrawal: { ...leaving, body: { ...PAYOUT, amount: everything } },
    keepAccount: { by: USERS, evenIfSuspended: true },

    uploadPhoto: { by: USERS },
    getFile: { by: ['newcomer', 'operator'], id: document.fileId },
    listDocuments: { by: USERS },
    uploadDocument: {
      by: ['newcomer', 'customer', 'companion', 'stranger'],
      refusals: told('DOCUMENT_ALREADY_APPROVED', 'provider'),
      body: { type: 'selfie' },
    },

    listNotifications: { by: USERS },
    countUnreadNotifications: { by: USERS },
    markNotificationsRead: { by: USERS, evenIfSuspended: true },
    registerPushToken: { by: USERS, body: { token: 'a-new-phone' }, evenIfSuspended: true },
  };
}

export function walletEntries({ topUps, withdrawal }: World): Entries {
  return {
    getWallet: { by: USERS },
    listTransactions: { by: USERS },

    createTopUp: { by: USERS, body: { amount: 5000 } },
    getTopUp: { by: CUSTOMER, id: topUps.paid },
    confirmTopUp: { by: CUSTOMER, id: topUps.open },
    failTopUp: { by: CUSTOMER, id: topUps.open },
    cancelTopUp: { by: CUSTOMER, id: topUps.open },
    listAwaitedTransfers: { by: USERS },
    abandonTransfer: { by: CUSTOMER, id: topUps.transfer, evenIfSuspended: true },

    requestWithdrawal: { by: USERS, body: PAYOUT, evenIfSuspended: true },
    listWithdrawals: { by: USERS },
    getWithdrawal: { by: CUSTOMER, id: withdrawal },
  };
}
