import { addEventListener, getLinkingURL } from 'expo-linking';
import { onSessionEnd } from '../storage/session';

// Heard from launch, so that a link opened while signed out is followed afterwards.
let openedLink = getLinkingURL();
addEventListener('url', ({ url }) => (openedLink = url));

// The next person to sign in starts at home, not on the last one's link.
onSessionEnd(() => (openedLink = null));

/** The link that the navigator starts from. */
export const startingLink = (): string | null => openedLink;
