import type { NotificationView } from '@intercity/api-client';
import { CHAT_NOTICES } from '@intercity/domain/codes/chat';
import { t } from '../../../i18n';

export function noticeText({ type, payload }: NotificationView): string {
  // A newer server can send a kind of notice that this version of the app cannot word.
  const defaultValue = t('account.notifications.unknown');
  return t(`notices.${type}`, { replace: payload.details, defaultValue });
}

export function isAboutChat({ type }: NotificationView): boolean {
  return CHAT_NOTICES.some((notice) => notice === type);
}
