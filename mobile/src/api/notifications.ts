import { command } from './commands';
import { pagedQuery, query } from './queries';

export const useNotifications = pagedQuery('listNotifications');
export const useUnreadCount = query('countUnreadNotifications');
export const markNotificationsRead = command('markNotificationsRead');
