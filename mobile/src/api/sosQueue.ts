import { ApiError } from '@intercity/api-client';
import type { Point } from '@intercity/domain/distance';
import { createAccountStore } from '../storage/accountStore';
import { randomId } from '../storage/randomId';
import { api } from './client';
import { createCourier } from './courier';

interface Alert {
  tripId: string;
  position?: Point;
  idempotencyKey: string;
  state: 'waiting' | 'delivered' | 'refused';
}

/** The latest alert of each trip. */
export const useSosAlerts = createAccountStore<Record<string, Alert>>('sosAlerts', {});

function settle(alert: Alert, state: Alert['state']): void {
  // A newer position may have been queued while this one was on its way.
  if (useSosAlerts.getState()[alert.tripId] !== alert) return;
  useSosAlerts.setState({ [alert.tripId]: { ...alert, position: undefined, state } });
}

const sendWaiting = createCourier<Alert>({
  next: () => Object.values(useSosAlerts.getState()).find(({ state }) => state === 'waiting'),
  async deliver(alert) {
    const { tripId, position, idempotencyKey } = alert;
    try {
      await api.call('raiseSos', { id: tripId, body: { position } }, { idempotencyKey });
      settle(alert, 'delivered');
    } catch (error) {
      // Only our own refusal ends it. A carrier's "out of credit" page can be a 4xx too.
      if (!(error instanceof ApiError) || error.body.code !== 'NOT_FOUND') throw error;
      settle(alert, 'refused');
    }
  },
});

/** Without a position, it keeps any that is still waiting to be sent. */
export function queueSos(
  tripId: string,
  position = useSosAlerts.getState()[tripId]?.position,
): void {
  const alert: Alert = { tripId, position, idempotencyKey: randomId(), state: 'waiting' };
  useSosAlerts.setState({ [tripId]: alert });
  void sendWaiting();
}
