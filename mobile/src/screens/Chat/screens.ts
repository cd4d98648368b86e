import type { ChatRoutes } from '../../navigation/routes/chat';
import type { ScreenTable } from '../../navigation/screenTable';

export const CHAT_SCREENS: ScreenTable<ChatRoutes> = {};
