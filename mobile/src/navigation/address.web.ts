import { onSessionEnd } from '../storage/session';

// The next person to sign in starts at home, not on the last one's screen.
onSessionEnd(() => history.replaceState(null, '', '/app/'));

export const startingLink = (): string | null => location.href;
