import { MINUTE } from '@intercity/domain/durations';
import { EMERGENCY_NUMBER } from '@intercity/domain/tracking';
import { openURL } from 'expo-linking';
import { getLastKnownPositionAsync } from 'expo-location';
import { queueSos } from '../api/sosQueue';
import { currentPoint, toPoint } from './position';

const RECENT_ENOUGH = 5 * MINUTE;

/** A fix can take a minute or never come, so the alert goes first and better positions follow. */
async function alertOperators(tripId: string): Promise<void> {
  queueSos(tripId);
  const recent = await getLastKnownPositionAsync({ maxAge: RECENT_ENOUGH });
  if (recent) queueSos(tripId, toPoint(recent));
  queueSos(tripId, await currentPoint());
}

/** The call comes first, and neither half waits for the other or fails with it. */
export async function callForHelp(tripId: string): Promise<void> {
  await Promise.allSettled([dialEmergency(), alertOperators(tripId)]);
}

export function dialEmergency(): Promise<unknown> {
  return openURL(`tel:${EMERGENCY_NUMBER}`);
}
