import type { CarFeature } from '@intercity/domain/cars';
import { pounds } from '@intercity/domain/money';
import type { NewCar } from '../cars/cars.requests';
import type { CarLook } from './car-pictures/car-pictures';
import { DRIVER, samplePerson } from './sample-cast';
import type { SamplePerson } from './sample-people';

export interface SampleCar {
  listing: Omit<NewCar, 'photoUrls'>;
  look: CarLook;
  blockedDaysAhead?: number[];
  /** From a past renter. */
  review?: { stars: number; comment: string };
}

export interface SampleGarage {
  owner: SamplePerson;
  cars: SampleCar[];
}

const BASIC: CarFeature[] = ['air_conditioning', 'bluetooth', 'usb_charger'];
const FULL: CarFeature[] = [...BASIC, 'rear_camera', 'cruise_control', 'navigation'];

function listing(
  model: string,
  year: number,
  cityPlaceId: string,
  dailyRate: number,
  details: Partial<NewCar>,
): SampleCar['listing'] {
  return {
    model,
    year,
    cityPlaceId,
    dailyRate: pounds(dailyRate),
    seats: 5,
    transmission: 'automatic',
    fuelType: 'petrol',
    features: BASIC,
    description: 'السيارة نظيفة وصيانتها منتظمة. تستلمها بخزان ممتلئ، وممنوع التدخين فيها.',
    plate: 'ن م ج 2468',
    handoverAddress: 'أمام مكتب البريد الرئيسي',
    deposit: pounds(1000),
    dailyKm: 200,
    extraKmRate: pounds(4),
    ...details,
  };
}

export const SAMPLE_GARAGES: SampleGarage[] = [
  {
    owner: DRIVER,
    cars: [
      {
        listing: listing('Nissan Sunny', 2023, 'cairo', 950, {}),
        look: { body: 'sedan', paint: '#F1F3F5', landmark: 'city', light: 'sunset' },
        blockedDaysAhead: [9, 10, 11],
        review: { stars: 5, comment: 'استلمتها في الميعاد، واستهلاكها في البنزين ممتاز.' },
      },
      {
        listing: listing('Mitsubishi Xpander', 2024, 'cairo', 1800, {
          seats: 7,
          features: [...BASIC, 'child_seat', 'roof_rack'],
          description: 'سبعة مقاعد وتكييف خلفي. مناسبة لسفر العائلة في العيد والمصيف.',
          minDays: 2,
        }),
        look: { body: 'van', paint: '#8C2F39', landmark: 'nile', light: 'noon' },
      },
    ],
  },
  {
    owner: samplePerson(21, 'دينا الشاذلي', 'female', 'driver'),
    cars: [
      {
        listing: listing('Kia Sportage', 2023, 'giza', 2400, {
          features: [...FULL, 'sunroof'],
          deposit: pounds(3000),
          instantBooking: true,
          verifiedOnly: true,
        }),
        look: { body: 'suv', paint: '#1F4E8C', landmark: 'pyramids', light: 'noon' },
        review: { stars: 5, comment: 'Spotless, and the handover took five minutes.' },
      },
      {
        listing: listing('MG 4', 2024, 'new-cairo', 1700, {
          fuelType: 'electric',
          features: FULL,
          description: 'Charged to full at pickup, with a home cable in the boot.',
        }),
        look: { body: 'hatchback', paint: '#F2762E', landmark: 'city', light: 'noon' },
      },
    ],
  },
  {
    owner: samplePerson(22, 'شريف عبد العال', 'male', 'driver'),
    cars: [
      {
        listing: listing('Suzuki Swift', 2021, 'alexandria', 700, {
          instantBooking: true,
          deposit: pounds(0),
        }),
        look: { body: 'hatchback', paint: '#D7263D', landmark: 'corniche', light: 'noon' },
        blockedDaysAhead: [5, 6],
        review: { stars: 4, comment: 'خفيفة وركنتها سهلة، بس الشنطة صغيرة.' },
      },
      {
        listing: listing('Renault Logan', 2019, 'mansoura', 750, {
          transmission: 'manual',
          fuelType: 'natural_gas',
        }),
        look: { body: 'sedan', paint: '#B8BFC9', landmark: 'nile', light: 'sunset' },
      },
    ],
  },
  {
    owner: samplePerson(23, 'Bishoy Adel', 'male', 'driver'),
    cars: [
      {
        listing: listing('Toyota Fortuner', 2022, 'hurghada', 3500, {
          seats: 7,
          features: [...FULL, 'four_wheel_drive'],
          description: 'Room for five divers and their gear. I can meet you at the airport.',
          deposit: pounds(4000),
          dailyKm: null,
        }),
        look: { body: 'suv', paint: '#F1F3F5', landmark: 'mountains', light: 'sunset' },
        review: { stars: 5, comment: 'Took us to Marsa Alam and back in comfort.' },
      },
      {
        listing: listing('Hyundai H-1', 2020, 'luxor', 2200, {
          seats: 9,
          fuelType: 'diesel',
          transmission: 'manual',
        }),
        look: { body: 'van', paint: '#E9E4D8', landmark: 'nile', light: 'noon' },
      },
    ],
  },
];
