import type { MessageView } from '@intercity/api-client';
import { type Thread, threadNamedBy } from '@intercity/domain/chat';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useMe } from '../../api/account';
import { type ReadReceipt, recountUnread, showMessage, showReceipt } from '../../api/chat';
import { useSocketEvent } from '../../api/socket';
import { showToast } from '../../components/Toasts';
import { t } from '../../i18n';

/** Keeps threads and unread counts current, whichever screen is open. */
export function useChatEvents(): void {
  const me = useMe();
  const navigation = useContext(NavigationContainerRefContext);

  useSocketEvent('chat:message', (message: MessageView) => {
    void showMessage(message);
    const route = navigation?.getCurrentRoute();
    const shown = route?.name === 'Chat' ? (route.params as Thread) : undefined;
    if (message.senderId === me.id || shown?.id === threadNamedBy(message).id) return;
    showToast(t('notices.new_message'), 'info');
    recountUnread();
  });

  useSocketEvent('chat:read', (receipt: ReadReceipt) => {
    void showReceipt(receipt);
    if (receipt.readerId === me.id) recountUnread();
  });
}
