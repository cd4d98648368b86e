import type { SERVICES_NOTICES } from '@intercity/domain/codes/services';
import type { Piastres } from '@intercity/domain/money';
import type { Notice } from '@intercity/domain/notice';
import type { ServiceRequest } from './service-request.entity';

export function serviceNotice(
  type: (typeof SERVICES_NOTICES)[number],
  { id, originPlaceId, destPlaceId }: ServiceRequest,
  amount?: Piastres,
): Notice {
  return {
    type,
    subject: { kind: 'service_request', id },
    details: {
      fromPlaceId: originPlaceId,
      toPlaceId: destPlaceId,
      ...(amount !== undefined && { amount }),
    },
  };
}
