import { HOUR } from './durations';
import { PLACES } from './places';
import { betweenCities, spanOf, TIMES_OF_DAY, townsAround } from './trip-search';

const hoursIn = ([since, until]: Date[]) => (until.getTime() - since.getTime()) / HOUR;

test.each([
  ['2027-03-01', 24],
  ['2027-04-30', 23],
  ['2027-10-28', 25],
])('the parts of %s add up to its %d hours', (date, hours) => {
  expect(hoursIn(spanOf(date))).toBe(hours);
  expect(TIMES_OF_DAY.reduce((sum, part) => sum + hoursIn(spanOf(date, part)), 0)).toBe(hours);
});

test('a town stands in for a city unless it is the other end', () => {
  const around = (otherEnd: string) => townsAround('cairo', otherEnd).map(({ placeId }) => placeId);
  expect(around('alexandria')).toContain('giza');
  expect(around('giza')).not.toContain('giza');
  expect(around('giza-governorate')).not.toContain('kerdasa');
});

test('every governorate has a capital to post from', () => {
  const posted = PLACES.map(({ id }) => betweenCities({ originPlaceId: id, destPlaceId: 'siwa' }));
  expect(posted.filter(({ originPlaceId }) => originPlaceId.endsWith('-governorate'))).toEqual([]);
});
