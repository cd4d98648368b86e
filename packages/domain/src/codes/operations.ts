import type { ErrorTable } from './error-table';

export const OPERATIONS_ERRORS = {
  WRONG_PASSWORD: [401, 'That e-mail address or password is wrong.'],
  WRONG_CURRENT_PASSWORD: [400, 'That is not your current password.'],
  NO_SUCH_OPERATOR: [404, 'No enabled operator has this e-mail address.'],
  OPERATOR_EXISTS: [409, 'An operator already has this e-mail address.'],
  CANNOT_DISABLE_SELF: [409, 'Ask another operator to disable your account.'],
  REPORT_UNDER_REVIEW: [
    409,
    'We are looking into a report about you. You can delete your account once it is closed.',
  ],
  NOTHING_TO_REPORT: [409, 'You can report a problem once the request has been accepted.'],
  REPORTING_CLOSED: [409, 'This ended too long ago to be reported.'],
  ALREADY_REPORTED: [409, 'We are still looking into your earlier report.'],
  DISPUTE_NEEDS_RULING: [409, 'A dispute is closed by ruling on its rental.'],
  REFUND_TOO_LARGE: [409, 'At most {{max, money}} is left to refund.'],
  ALREADY_REFUNDED: [409, 'Another operator has just refunded this. Close this and look again.'],
} as const satisfies ErrorTable;

export const OPERATIONS_NOTICES = [
  'report_resolved',
  'refund_granted',
  'refund_charged',
  'account_suspended',
  'account_restored',
] as const;
