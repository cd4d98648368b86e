import type { Place } from '@intercity/domain/places';
import * as Out from '../http/response-fields';

export class PlaceView {
  @Out.Text() id!: string;
  @Out.Choice(['city', 'governorate']) kind!: Place['kind'];
  @Out.Text() nameAr!: string;
  @Out.Text() nameEn!: string;
  @Out.Text() governorate!: string;
  @Out.Text() governorateId!: string;
  @Out.Decimal() lat!: number;
  @Out.Decimal() lon!: number;
}

export function toPlaceView(place: Place): PlaceView {
  const { id, kind, nameAr, nameEn, governorate, governorateId, lat, lon } = place;
  return { id, kind, nameAr, nameEn, governorate, governorateId, lat, lon };
}
