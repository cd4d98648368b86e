import type { ComponentType } from 'react';
import { BasicsFields } from './BasicsFields';
import { BlockedDaysField } from './BlockedDaysField';
import type { TypedCar } from './carForm';
import { HandoverFields } from './HandoverFields';
import { PriceFields } from './PriceFields';
import { type ListingFieldsProps, ShowcaseFields } from './ShowcaseFields';

export const FIELDS_OF_STEP = {
  basics: ['model', 'year', 'plate'],
  photos: ['photoUrls', 'description'],
  price: ['dailyRate', 'deposit', 'dailyKm', 'extraKmRate'],
  handover: ['cityPlaceId', 'handoverAddress', 'pickupTime', 'returnTime'],
  calendar: [],
} satisfies Record<string, (keyof TypedCar)[]>;

export type ListingStep = keyof typeof FIELDS_OF_STEP;

export const QUESTIONS: Record<ListingStep, ComponentType<ListingFieldsProps>> = {
  basics: BasicsFields,
  photos: ShowcaseFields,
  price: PriceFields,
  handover: HandoverFields,
  calendar: BlockedDaysField,
};
