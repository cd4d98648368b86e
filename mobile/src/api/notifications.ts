import { api } from './client';
import { command } from './commands';
import { pagedQuery, query } from './queries';

export const useNotifications = pagedQuery('listNotifications', { keepOffline: true });
export const useUnreadCount = query('countUnreadNotifications');
export const markNotificationsRead = command('markNotificationsRead');

export function registerPushToken(token: string): Promise<void> {
  return api.call('registerPushToken', { body: { token } });
}
