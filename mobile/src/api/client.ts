import { createApi } from '@intercity/api-client';
import { endSession, useSession } from '../storage/session';
import { SERVER_URL } from './serverUrl';

export const api = createApi({
  serverUrl: SERVER_URL,
  currentToken: () => useSession.getState().token,
  onFailure({ body }) {
    if (body.code === 'SIGN_IN_REQUIRED') void endSession();
  },
});
