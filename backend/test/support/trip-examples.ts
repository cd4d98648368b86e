import { pounds } from '@intercity/domain/money';

export const SOME_VEHICLE = {
  make: 'Hyundai',
  model: 'Elantra',
  year: 2021,
  color: 'Silver',
  plate: 'س ص ع 1234',
  seats: 5,
};

export const CAIRO_TO_ALEXANDRIA = {
  originPlaceId: 'cairo',
  destPlaceId: 'alexandria',
  pickupText: 'Ramses Station',
  seatsTotal: 3,
  pricePerSeat: pounds(250),
  autoAccept: false,
};

/** Two points on the road from Cairo to Alexandria, before and after Tanta. */
export const NEAR_BANHA = { lat: 30.46, lon: 31.18 };
export const NEAR_DAMANHOUR = { lat: 31.03, lon: 30.47 };
