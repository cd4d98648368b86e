export type LocationAccess = 'granted' | 'denied' | 'switchedOff';

/** How a person who refused can change their mind. */
export interface Remedy {
  label: `tracking.permission.${'openSettings' | 'showHow'}`;
  open(): Promise<void>;
}

/** Reports the phone's position until it is stopped. Starting or stopping twice does no harm. */
export interface Tracker {
  start(): Promise<void>;
  stop(): Promise<void>;
}
