import type { ChatRoutes } from '../../navigation/routes/chat';
import type { ScreenTable } from '../../navigation/screenTable';
import { ChatScreen } from './ChatScreen';

export const CHAT_SCREENS: ScreenTable<ChatRoutes> = {
  Chat: { component: ChatScreen, path: 'chat/:kind/:id', accent: 'trips' },
};
