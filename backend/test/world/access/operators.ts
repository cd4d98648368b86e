import { OPERATOR } from '../../support/test-server';
import { ACTORS } from '../cast';
import { RUNNING_COSTS } from '../records/operations';
import type { World } from '../world';
import type { Entries } from './entry';

const by = ['operator'] as const;
const reason = 'It does not match our records.';

export function operatorEntries(world: World): Entries {
  const { users, colleague, document, topUps, withdrawal, report, rentals } = world;
  const passwords = { currentPassword: OPERATOR.password, newPassword: 'another long password' };
  return {
    signInOperator: { by: ACTORS, body: OPERATOR },
    signOutOperator: { by },
    getSignedInOperator: { by },
    changeOperatorPassword: { by, body: passwords },
    listOperators: { by },
    addOperator: { by, body: { ...OPERATOR, name: 'Hany', email: 'hany@example.com' } },
    disableOperator: { by, id: colleague },
    enableOperator: { by, id: colleague },

    getQueueSizes: { by },
    getActivity: { by },
    listAuditEntries: { by },
    reconcileLedger: { by },
    exportLedger: { by },
    exportWithdrawals: { by },
    updatePriceGuide: { by, body: RUNNING_COSTS },

    findUsers: { by },
    getUserFile: { by, id: users.provider },
    listUserTransactions: { by, id: users.provider },
    listUserDocuments: { by, id: users.provider },
    listUserStrikes: { by, id: users.provider },
    suspendUser: { by, id: users.provider, body: { reason } },
    restoreUser: { by, id: world.suspendedUser },
    waiveStrike: { by, id: world.strike, body: { reason } },

    listVerificationQueue: { by },
    approveDocument: { by, id: document.id, body: { gender: 'female' } },
    rejectDocument: { by, id: document.id, body: { reason } },
    revokeDocument: { by, id: world.approvedDocument, body: { reason } },
    recordGender: { by, id: users.provider, body: { gender: 'female' } },

    listTransfers: { by },
    confirmTransfer: { by, id: topUps.transfer, body: { bankReference: 'FT27001' } },
    rejectTransfer: { by, id: topUps.transfer, body: { reason } },
    listPayouts: { by },
    reserveWithdrawal: { by, id: withdrawal },
    releaseWithdrawal: { by, id: withdrawal },
    payWithdrawal: { by, id: withdrawal, body: { reference: 'FT27002' } },
    rejectWithdrawal: { by, id: withdrawal, body: { reason } },

    listCases: { by },
    getCase: { by, id: report },
    listCaseMessages: { by, id: report },
    resolveCase: { by, id: report, body: { resolution: reason } },
    refundCase: { by, id: report, body: { payerId: users.customer, amount: 5000 } },
    getTripPosition: { by, id: world.trips.underWay },
    getRentalEvidence: { by, id: rentals.disputed },
    ruleOnRental: { by, id: rentals.disputed, body: { ruling: 'called_off', resolution: reason } },
  };
}
