import { onSessionEnd } from '../storage/session';

// The next person to sign in starts at home, not on the last one's screen.
onSessionEnd(() => history.replaceState(null, '', '/app/'));

export const startingLink = (_openLink: string | null): string | null => location.href;
