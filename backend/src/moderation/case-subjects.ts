import type { CaseSubjectKind } from '@intercity/domain/cases';
import type { CaseSubjectView } from './cases.responses';

export interface CaseSubject extends Omit<CaseSubjectView, 'startsAt' | 'endsAt' | 'timeline'> {
  customerId: string | null;
  providerId: string;
  startsAt: Date;
  endsAt: Date | null;
}

const TRIP_CAR = `
  concat_ws(' ', car->>'make', car->>'model', car->>'year', car->>'color') AS description,
  nullif(car->>'plate', '') AS plate`;

/** For each kind, SQL that gives the `CaseSubject` whose id is `$1`. */
export const CASE_SUBJECT: Record<CaseSubjectKind, string> = {
  trip: `
    SELECT NULL AS "customerId", "driverId" AS "providerId", NULL AS amount, ${TRIP_CAR},
      jsonb_path_query_array(stops, '$[*].placeId') AS "placeIds",
      "departAt" AS "startsAt", "arriveAt" AS "endsAt"
    FROM trips WHERE id = $1`,
  booking: `
    SELECT "passengerId" AS "customerId", trips."driverId" AS "providerId", amount, ${TRIP_CAR},
      ARRAY["fromPlaceId", "toPlaceId"] AS "placeIds",
      bookings."departAt" AS "startsAt", bookings."arriveAt" AS "endsAt"
    FROM bookings JOIN trips ON trips.id = "tripId" WHERE bookings.id = $1`,
  rental: `
    SELECT "renterId" AS "customerId", "ownerId" AS "providerId", amount,
      concat_ws(' ', car->>'model', car->>'year') AS description, car->>'plate' AS plate,
      ARRAY[car->>'cityPlaceId'] AS "placeIds", "pickupAt" AS "startsAt", "returnAt" AS "endsAt"
    FROM rentals WHERE id = $1`,
  service_request: `
    SELECT "requesterId" AS "customerId", "driverId" AS "providerId", holds.amount,
      description, NULL AS plate, ARRAY["originPlaceId", "destPlaceId"] AS "placeIds",
      date::timestamp AT TIME ZONE 'Africa/Cairo' AS "startsAt", NULL AS "endsAt"
    FROM service_requests JOIN holds ON holds.id = "holdId" WHERE service_requests.id = $1`,
};
