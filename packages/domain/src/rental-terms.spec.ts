import { cairoMoment } from './cairo-time';
import { pounds } from './money';
import type { Standing } from './people';
import { attempt } from './refusal';
import {
  assertMayRent,
  assertRentalPeriod,
  booksInstantly,
  DEFAULT_TERMS,
  quoteRental,
} from './rental-terms';

const TERMS = { ...DEFAULT_TERMS, dailyRate: pounds(1000), deposit: pounds(2500) };
const CAR = { ownerId: 'owner', active: true, instantBooking: true, verifiedOnly: false };
const NEWCOMER: Standing & { id: string } = {
  id: 'renter',
  verification: 'none',
  licenceVerified: false,
  driverVerified: false,
  gender: null,
};

const codeOf = (rule: () => void) => attempt(() => void rule())?.code;

it('counts both ends, also when the clocks change in between', () => {
  expect(quoteRental(TERMS, { startDate: '2027-10-27', endDate: '2027-10-29' })).toEqual({
    days: 3,
    amount: 300_000,
    deposit: 250_000,
    total: 550_000,
  });
});

it.each([
  ['07:00', '2027-03-01', '2027-03-01', {}, undefined],
  ['07:01', '2027-03-01', '2027-03-01', {}, 'PICKUP_TOO_SOON'],
  ['23:30', '2027-03-02', '2027-03-02', { pickupTime: '01:00' }, 'PICKUP_TOO_SOON'],
  ['23:30', '2027-03-01', '2027-03-02', { pickupTime: '23:59' }, 'PICKUP_TOO_SOON'],
  ['07:00', '2027-03-02', '2027-03-03', { minDays: 3 }, 'RENTAL_TOO_SHORT'],
  ['07:00', '2027-03-02', '2027-05-30', {}, undefined],
  ['07:00', '2027-03-02', '2027-05-31', {}, 'RENTAL_TOO_LONG'],
  ['07:00', '2027-03-05', '2027-03-04', {}, 'END_BEFORE_START'],
  ['07:00', '2028-02-29', '2028-03-01', {}, 'BEYOND_CAR_CALENDAR'],
])('at %s on 1 March, renting %s to %s with %j gives %s', (time, startDate, endDate, own, code) => {
  const now = cairoMoment('2027-03-01', time);
  const terms = { ...TERMS, ...own };
  expect(codeOf(() => assertRentalPeriod(terms, { startDate, endDate }, now))).toBe(code);
});

it.each([
  [{}, undefined],
  [{ ownerId: NEWCOMER.id }, 'OWN_CAR'],
  [{ active: false }, 'CAR_NOT_LISTED'],
  [{ verifiedOnly: true }, 'CAR_FOR_VERIFIED_ONLY'],
])('an unverified person asking for a car with %j gets %s', (listing, code) => {
  expect(codeOf(() => assertMayRent({ ...CAR, ...listing }, NEWCOMER))).toBe(code);
});

it('books instantly only with an approved licence', () => {
  expect(booksInstantly(CAR, { ...NEWCOMER, verification: 'verified' })).toBe(false);
  expect(booksInstantly(CAR, { ...NEWCOMER, licenceVerified: true })).toBe(true);
});
