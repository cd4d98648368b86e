import { useLiveConnection } from '../api/socket';

/** What runs for as long as someone is signed in, whichever screen is open. */
export const BackgroundWork = (): null => {
  useLiveConnection();
  return null;
};
