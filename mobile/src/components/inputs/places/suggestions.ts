import { matchPlaces, type PlaceMatch } from '@intercity/domain/place-matcher';
import { placeOf } from '@intercity/domain/places';
import { isRtl, t } from '../../../i18n';
import { formatPlace, isolated } from '../../../i18n/format';

export interface Suggestion extends PlaceMatch {
  isRecent?: boolean;
}

const ARABIC_LETTER = /[\u0621-\u064A]/;
const LATIN_LETTER = /[a-z]/i;

/** With nothing typed, the recent places lead. */
export function suggestPlaces(query: string, recentIds: string[]): Suggestion[] {
  const matches = matchPlaces(query);
  if (!query.trim()) {
    return [
      ...recentIds.map((id) => ({ place: placeOf(id), isRecent: true })),
      ...matches.filter(({ place }) => !recentIds.includes(place.id)),
    ];
  }
  if (!(isRtl() ? LATIN_LETTER : ARABIC_LETTER).test(query)) return matches;
  // Someone who types in the other alphabet also sees each name in it.
  const otherName = isRtl() ? 'nameEn' : 'nameAr';
  return matches.map(({ place, alias = place[otherName] }) => ({ place, alias }));
}

export function detailOf({ place, alias }: Suggestion): string {
  if (place.kind === 'governorate') return t('search.picker.wholeGovernorate');
  const governorate = formatPlace(place.governorateId);
  return alias ? `${isolated(alias)} · ${governorate}` : governorate;
}
