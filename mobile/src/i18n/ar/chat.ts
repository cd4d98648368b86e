import type { CHAT_ERRORS } from '@intercity/domain/codes/chat';
import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, typeof CHAT_ERRORS> = {
  open: 'المحادثة',
  notices: {},
  errors: {},
};
