import { placeOf } from '@intercity/domain/places';
import { type Refusal, refusalOf } from '@intercity/domain/refusal';
import { assertSearchable, type Route } from '@intercity/domain/trip-search';

/** What is wrong with a route, once both of its ends are given. */
export function routeRefusal(route: Route): Refusal | undefined {
  if (!route.originPlaceId || !route.destPlaceId) return undefined;
  return refusalOf(() => {
    [route.originPlaceId, route.destPlaceId].forEach(placeOf);
    assertSearchable(route);
  });
}
