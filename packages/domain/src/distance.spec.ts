import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { roadKm } from './distance';
import { PLACES } from './places';

const named = (name: string) => PLACES.find(({ nameEn }) => nameEn === name)!;

test('the estimate is within 6% of a typical stated road distance, and 17% of any', () => {
  const file = readFileSync(join(__dirname, '../data/road-distances.csv'), 'utf8');
  const [, ...rows] = file
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const errors = rows
    .map(([from, to, km]) => Math.abs(roadKm(named(from), named(to)) / Number(km) - 1))
    .map((error) => Math.round(error * 100))
    .sort((first, second) => first - second);

  expect(errors).toHaveLength(21);
  expect(errors[10]).toBeLessThanOrEqual(6);
  expect(errors[20]).toBeLessThanOrEqual(17);
});
