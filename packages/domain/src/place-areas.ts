import { greatCircleKm, type Point } from './distance';
import { type Place, placeOf, PLACES } from './places';

export const NEARBY_KM = 25;

export interface NearbyCity {
  placeId: string;
  distanceKm: number;
}

const CITIES = PLACES.filter((place) => place.kind === 'city');
const nearbyByPlace = new Map<string, NearbyCity[]>();

/** The city itself, or every city of a governorate. */
export function cityIdsIn(placeId: string): string[] {
  if (placeOf(placeId).kind === 'city') return [placeId];
  return CITIES.filter((city) => city.governorateId === placeId).map((city) => city.id);
}

function measureNearby(placeId: string): NearbyCity[] {
  const centre = placeOf(placeId);
  if (centre.kind === 'governorate') return [];
  return CITIES.map((city) => ({ placeId: city.id, distanceKm: greatCircleKm(centre, city) }))
    .filter((city) => city.placeId !== placeId && city.distanceKm <= NEARBY_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map((city) => ({ ...city, distanceKm: Math.max(1, Math.round(city.distanceKm)) }));
}

/** Other towns close to a city, nearest first. A governorate has none. */
export function citiesNear(placeId: string): readonly NearbyCity[] {
  const nearby = nearbyByPlace.get(placeId) ?? measureNearby(placeId);
  nearbyByPlace.set(placeId, nearby);
  return nearby;
}

export function nearestCity(point: Point): Place {
  const distances = CITIES.map((city) => greatCircleKm(point, city));
  return CITIES[distances.indexOf(Math.min(...distances))] as Place;
}
