export type LocationAccess = 'granted' | 'denied' | 'switchedOff';

/** How a person who refused can change their mind. */
export interface Remedy {
  label: `tracking.permission.${'openSettings' | 'showHow'}`;
  open(): Promise<void>;
}
