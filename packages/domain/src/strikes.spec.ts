import { DAY } from './durations';
import { postingPausedUntil } from './strikes';

const day = (number: number) => new Date(number * DAY);

test.each([
  ['two strikes', [0, 1], 1, null],
  ['three within 90 days', [0, 45, 90], 90, 104],
  ['three over 91 days', [0, 45, 91], 91, null],
  ['the last day of a pause', [0, 1, 2], 15.9, 16],
  ['a pause that has been served', [0, 1, 2], 16, null],
  ['a fourth after a pause', [0, 1, 2, 30], 30, 44],
])('%s', (_, struckOn, today, pausedUntil) => {
  expect(postingPausedUntil(struckOn.map(day), day(today))).toEqual(
    pausedUntil && day(pausedUntil),
  );
});
