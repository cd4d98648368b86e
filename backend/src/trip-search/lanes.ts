import { cityIdsIn } from '@intercity/domain/place-areas';
import { type Place, placeOf } from '@intercity/domain/places';
import { type Route, townsAround } from '@intercity/domain/trip-search';

/** One end of a search. */
export interface End {
  kind: Place['kind'];
  /** The place asked for, then any towns that may stand in for it. */
  places: Place[];
  /** Every city that would do, the best first. */
  cityIds: string[];
  kmTo(cityId: string): number;
}

/** A lane is a pair of places, and one range of an index. */
export interface Lanes {
  from: End;
  to: End;
  pairs: { from: Place; to: Place }[];
}

function endOf(placeId: string, otherEndId: string, withTowns: boolean): End {
  const towns = withTowns ? townsAround(placeId, otherEndId) : [];
  const townIds = towns.map((town) => town.placeId);
  return {
    kind: placeOf(placeId).kind,
    places: [placeId, ...townIds].map(placeOf),
    cityIds: [...cityIdsIn(placeId), ...townIds],
    kmTo: (cityId) => towns.find((town) => town.placeId === cityId)?.distanceKm ?? 0,
  };
}

/** The route's own lane, or else all those that start or end at a nearby town. */
export function lanesOf({ originPlaceId, destPlaceId }: Route, nearby = false): Lanes {
  const from = endOf(originPlaceId, destPlaceId, nearby);
  const to = endOf(destPlaceId, originPlaceId, nearby);
  const pairs = from.places.flatMap((origin) =>
    to.places.map((dest) => ({ from: origin, to: dest })),
  );
  return { from, to, pairs: nearby ? pairs.slice(1) : pairs };
}
