import type { NotificationView } from '@intercity/api-client';
import { registerPushToken } from '../../../api/notifications';
import { useSocketEvent } from '../../../api/socket';
import { showToast } from '../../../components/Toasts';
import { createAccountStore } from '../../../storage/accountStore';
import { randomId } from '../../../storage/randomId';
import { isAboutChat, noticeText } from './noticeText';

const registration = createAccountStore('pushRegistration', { isDone: false });

/** No push vendor issues a token, so a random one stands for this sign-in. */
async function registerOnce(): Promise<void> {
  if (registration.getState().isDone) return;
  const [{ status }] = await Promise.allSettled([registerPushToken(randomId())]);
  // After a failure, the next connection tries again.
  registration.setState({ isDone: status === 'fulfilled' });
}

/** Shows each notice as it arrives, whichever screen is open. Chat announces its own. */
export function useLiveNotices(): void {
  useSocketEvent('connect', registerOnce);
  useSocketEvent('notify', (notification: NotificationView) => {
    if (!isAboutChat(notification)) showToast(noticeText(notification), 'info');
  });
}
