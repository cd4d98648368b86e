import { monthStart, weeksAround } from './months';

it('steps over short months and the end of a year', () => {
  expect(monthStart('2027-01-31', 1)).toBe('2027-02-01');
  expect(monthStart('2027-01-31', -1)).toBe('2026-12-01');
});

it.each([
  ['2027-03-15', 5, '2027-02-27', '2027-04-02'],
  ['2027-05-01', 5, '2027-05-01', '2027-06-04'],
  ['2027-10-28', 6, '2027-09-25', '2027-11-05'],
])('lays out the month of %s in %i weeks, from Saturday %s to Friday %s', (date, ...expected) => {
  const weeks = weeksAround(date);
  expect([weeks.length, weeks.flat().at(0), weeks.flat().at(-1)]).toEqual(expected);
});
