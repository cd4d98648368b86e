import type { ClockTime } from '@intercity/domain/cairo-time';
import { pounds } from '@intercity/domain/money';
import type { VehicleDetails } from '@intercity/domain/vehicle';
import type { TripOffer } from '../trips/trips.requests';
import { DRIVER, samplePerson } from './sample-cast';
import type { SamplePerson } from './sample-people';

/** A driver's regular journey, there and back in one day. */
export interface SampleRun {
  driver: SamplePerson;
  car: VehicleDetails;
  placeIds: string[];
  leaves: ClockTime;
  returns: ClockTime;
  /** Sunday is 0. Every day when left out. */
  weekdays?: number[];
  price: number;
  options?: Partial<TripOffer>;
}

export const MEETING_POINTS: Record<string, string> = {
  cairo: 'ميدان رمسيس، أمام مسجد الفتح',
  giza: 'ميدان الرماية',
  alexandria: 'محطة سيدي جابر',
  mansoura: 'بوابة الجامعة الرئيسية',
  tanta: 'أمام الاستاد',
  'port-said': 'ميدان المنشية',
  hurghada: 'ميدان السقالة',
};
export const USUAL_MEETING_POINT = 'أمام محطة القطار';

function car(
  make: string,
  model: string,
  year: number,
  color: string,
  plate: string,
): VehicleDetails {
  return { make, model, year, color, plate, seats: 5 };
}

export const SAMPLE_RUNS: SampleRun[] = [
  {
    driver: DRIVER,
    car: car('Toyota', 'Corolla', 2022, 'أبيض', 'س ص ع 1234'),
    placeIds: ['cairo', 'alexandria'],
    leaves: '09:00',
    returns: '18:00',
    price: 250,
    options: { luggage: 'large' },
  },
  {
    driver: samplePerson(11, 'Karim Fathy', 'male', 'driver'),
    car: car('Hyundai', 'Elantra', 2020, 'فضي', 'ق ل م 5821'),
    placeIds: ['cairo', 'banha', 'tanta', 'damanhour', 'alexandria'],
    leaves: '07:00',
    returns: '16:00',
    price: 220,
    options: { autoAccept: true, seatsTotal: 4 },
  },
  {
    driver: samplePerson(12, 'مينا جرجس', 'male', 'driver'),
    car: car('Kia', 'Sportage', 2023, 'أسود', 'ن ه و 7410'),
    placeIds: ['alexandria', 'cairo'],
    leaves: '07:30',
    returns: '19:30',
    price: 300,
    options: { autoAccept: true, sharedCost: pounds(800), twoInBack: true },
  },
  {
    driver: samplePerson(13, 'Omar Sherif', 'male', 'driver'),
    car: car('Nissan', 'Sunny', 2019, 'أزرق', 'ب ج د 3094'),
    placeIds: ['giza', 'alexandria'],
    leaves: '11:00',
    returns: '21:00',
    weekdays: [6, 1, 2, 4, 5],
    price: 200,
    options: { pets: true },
  },
  {
    driver: samplePerson(14, 'هبة السيد', 'female', 'driver'),
    car: car('Renault', 'Megane', 2021, 'أحمر', 'د ر س 6152'),
    placeIds: ['mansoura', 'cairo'],
    leaves: '06:30',
    returns: '17:00',
    weekdays: [0, 2, 4],
    price: 150,
    options: { autoAccept: true, womenOnly: true },
  },
  {
    driver: samplePerson(15, 'محمود عبد الله', 'male', 'driver'),
    car: car('Chevrolet', 'Optra', 2018, 'رمادي', 'د ط ف 8837'),
    placeIds: ['mansoura', 'mit-ghamr', 'banha', 'cairo'],
    leaves: '08:00',
    returns: '20:00',
    price: 130,
    options: { autoAccept: true },
  },
  {
    driver: samplePerson(16, 'طارق حمدي', 'male', 'driver'),
    car: car('Skoda', 'Octavia', 2021, 'أبيض', 'ط ع ي 2475'),
    placeIds: ['cairo', 'ismailia', 'port-said'],
    leaves: '08:30',
    returns: '18:30',
    weekdays: [6, 1, 4],
    price: 210,
    options: { autoAccept: true },
  },
  {
    driver: samplePerson(17, 'Hany Ramzy', 'male', 'driver'),
    car: car('Hyundai', 'Tucson', 2022, 'أسود', 'ط ر أ 9061'),
    placeIds: ['cairo', 'hurghada'],
    leaves: '05:30',
    returns: '17:00',
    weekdays: [6, 4],
    price: 520,
    options: { autoAccept: true, luggage: 'large', verifiedOnly: true },
  },
  {
    driver: samplePerson(18, 'مصطفى عثمان', 'male', 'driver'),
    car: car('Peugeot', '301', 2020, 'فضي', 'ي م ن 4718'),
    placeIds: ['cairo', 'beni-suef', 'minya', 'assiut'],
    leaves: '06:00',
    returns: '16:30',
    weekdays: [0, 3, 5],
    price: 380,
    options: { autoAccept: true },
  },
];
