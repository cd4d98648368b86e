import { InteractionManager } from 'react-native';

const TURN_MS = 10;

/** Without a deadline, a list waits for the browser to idle, and a busy one stops at its first rows. */
export function keepListsDrawing(): void {
  InteractionManager.setDeadline(TURN_MS);
}
