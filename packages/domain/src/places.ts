import table from '../data/places.json';
import type { Point } from './distance';
import { Refusal } from './refusal';

export interface Place extends Point {
  id: string;
  kind: 'city' | 'governorate';
  nameEn: string;
  nameAr: string;
  /** The id of the governorate's own place. */
  governorateId: string;
  governorate: string;
  governorateAr: string;
  /** Null means unknown, not small. */
  population: number | null;
  isCapital: boolean;
  aliases: string[];
}

export const PLACES = table as readonly Place[];

const PLACES_BY_ID = new Map(PLACES.map((place) => [place.id, place]));

export function placeOf(id: string): Place {
  const place = PLACES_BY_ID.get(id);
  if (!place) throw new Refusal('UNKNOWN_PLACE');
  return place;
}

/** A governorate can be searched, but nothing starts or ends at one. */
export function cityOf(id: string): Place {
  const place = placeOf(id);
  if (place.kind !== 'city') throw new Refusal('NOT_A_CITY');
  return place;
}
