import type { ErrorTable } from './error-table';

export const SERVICES_ERRORS = {
  SERVICE_DATE_TOO_SOON: [400, 'Choose tomorrow or a later date.'],
  TOO_MANY_SERVICE_REQUESTS: [409, 'You have {{max}} open requests. Cancel one first.'],
  SERVICE_REQUEST_CLOSED: [409, 'This request no longer takes offers.'],
  OWN_SERVICE_REQUEST: [403, 'You cannot make an offer on your own request.'],
  OFFER_ALREADY_SENT: [409, 'You already have an offer here. Withdraw it to send another.'],
  JOB_ALREADY_DELIVERED: [409, 'This job is marked delivered. Report a problem instead.'],
  JOB_NOT_DUE_YET: [409, 'You can mark it delivered from {{date, date}}.'],
  HAS_ACTIVE_JOB: [409, 'Finish or cancel your transport job first.'],
} as const satisfies ErrorTable;

export const SERVICES_NOTICES = [
  'offer_received',
  'offer_accepted',
  'offer_rejected',
  'service_request_expired',
  'job_delivered',
  'job_paid',
  'job_completed',
  'job_cancelled',
  'job_refunded',
] as const;
