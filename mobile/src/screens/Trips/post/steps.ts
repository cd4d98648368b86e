import type { TripDraft } from './draft';
import type { TripForm } from './useTripForm';

export const FIELDS_OF_STEP = {
  route: ['originPlaceId', 'destPlaceId', 'pickupText', 'dropoffText', 'stops'],
  // A return trip picks up at the drop-off point, so this step may need it too.
  time: ['departAt', 'returnAt', 'repeat', 'dropoffText'],
  car: ['vehicleId', 'seatsTotal'],
  price: ['pricePerSeat', 'legPrices', 'sharedCost', 'tolls'],
  rules: ['notes', 'verifiedOnly', 'womenOnly'],
  review: [],
} satisfies Record<string, (keyof TripDraft)[]>;

export type Step = keyof typeof FIELDS_OF_STEP;

export interface StepProps {
  form: TripForm;
  isEditing?: boolean;
  /** People have booked, which fixes the route and who may book. */
  hasBookings?: boolean;
}
