export interface Point {
  lat: number;
  lon: number;
}

interface RoadEnd extends Point {
  governorate: string;
}

const EARTH_RADIUS_KM = 6371;
const ROAD_TO_STRAIGHT_RATIO = 1.2;
const AVERAGE_SPEED_KMH = 80;
const SUEZ: Point = { lat: 29.97371, lon: 32.52627 };

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const isInSouthSinai = (end: RoadEnd): boolean => end.governorate === 'South Sinai';

export function greatCircleKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** An estimate. No road crosses the Gulf of Suez, so South Sinai is reached through Suez. */
export function roadKm(from: RoadEnd, to: RoadEnd): number {
  const straightKm =
    isInSouthSinai(from) === isInSouthSinai(to)
      ? greatCircleKm(from, to)
      : greatCircleKm(from, SUEZ) + greatCircleKm(SUEZ, to);
  return straightKm * ROAD_TO_STRAIGHT_RATIO;
}

export function drivingMinutes(km: number): number {
  return Math.round((km / AVERAGE_SPEED_KMH) * 60);
}
