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
