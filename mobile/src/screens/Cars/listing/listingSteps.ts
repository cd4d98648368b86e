import type { ComponentType } from 'react';
import { BasicsFields } from './BasicsFields';
import { BlockedDaysField } from './BlockedDaysField';
import type { TypedCar } from './carForm';
import { HandoverFields } from './HandoverFields';
import { PriceFields } from './PriceFields';
import { type ListingFieldsProps, ShowcaseFields } from './ShowcaseFields';

interface ListingStep {
  name: 'basics' | 'photos' | 'price' | 'handover' | 'calendar';
  Fields: ComponentType<ListingFieldsProps>;
  /** Those that can be wrong. */
  checks: (keyof TypedCar)[];
}

export const LISTING_STEPS: ListingStep[] = [
  { name: 'basics', Fields: BasicsFields, checks: ['model', 'year', 'plate'] },
  { name: 'photos', Fields: ShowcaseFields, checks: ['photoUrls', 'description'] },
  {
    name: 'price',
    Fields: PriceFields,
    checks: ['dailyRate', 'deposit', 'dailyKm', 'extraKmRate'],
  },
  {
    name: 'handover',
    Fields: HandoverFields,
    checks: ['cityPlaceId', 'handoverAddress', 'pickupTime', 'returnTime'],
  },
  { name: 'calendar', Fields: BlockedDaysField, checks: ['blockedDates'] },
];
