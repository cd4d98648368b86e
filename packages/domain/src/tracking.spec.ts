import fc from 'fast-check';
import { drivingMinutes, roadKm } from './distance';
import { earlier, HOUR, later, MINUTE } from './durations';
import { drawMap } from './map-drawing';
import { firstNameOf } from './people';
import { placeOf, PLACES } from './places';
import { estimateArrivals, isNearEgypt } from './tracking';

const departAt = new Date('2027-03-02T08:00:00Z');
const minutesBetween = (from: string, to: string) =>
  drivingMinutes(roadKm(placeOf(from), placeOf(to)));

const [toTanta, onwards] = [
  minutesBetween('cairo', 'tanta'),
  minutesBetween('tanta', 'alexandria'),
];
const trip = {
  departAt,
  stops: [
    { placeId: 'cairo', minutes: 0 },
    { placeId: 'tanta', minutes: toTanta },
    { placeId: 'alexandria', minutes: toTanta + onwards },
  ],
};

const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });

describe('arrival estimates', () => {
  test('a car that waits at the origin keeps the timetable, however early it started', () => {
    expect(estimateArrivals(trip, placeOf('cairo'), earlier(departAt, 20 * HOUR))).toEqual([
      { stopIndex: 1, at: later(departAt, toTanta * MINUTE) },
      { stopIndex: 2, at: later(departAt, (toTanta + onwards) * MINUTE) },
    ]);
  });

  test.each([-5, 5])('a car %d hours off schedule is timed from where it is', (hours) => {
    const now = later(departAt, hours * HOUR);
    expect(estimateArrivals(trip, placeOf('damanhour'), now)).toEqual([
      { stopIndex: 2, at: later(now, minutesBetween('damanhour', 'alexandria') * MINUTE) },
    ]);
  });

  test('a car already in South Sinai is not sent back through Suez', () => {
    const stops = ['cairo', 'dahab'].map((placeId) => ({ placeId, minutes: 0 }));
    const [arrival] = estimateArrivals({ departAt, stops }, { lat: 28.2, lon: 34.25 }, departAt);
    expect(arrival!.at < later(departAt, HOUR)).toBe(true);
  });

  test('from anywhere on Earth, the destination is ahead and no arrival is in the past', () => {
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lon) => {
        const arrivals = estimateArrivals(trip, { lat, lon }, departAt);
        return arrivals.at(-1)?.stopIndex === 2 && arrivals.every(({ at }) => at >= departAt);
      }),
      { seed: 1 },
    );
  });
});

test('a map holds every stop and the car, and names the destination', () => {
  const [place, size] = [fc.constantFrom(...PLACES), { width: 320, height: 200 }];
  fc.assert(
    fc.property(fc.array(place, { minLength: 2, maxLength: 6 }), place, (stops, car) => {
      const map = drawMap(stops, car, size);
      expect(map.labels[0]?.place).toBe(stops.at(-1));
      expect(map.paths.land).not.toBe('');
      return [...map.stops, map.car!].every(
        ({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height,
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('the name of a stop is left out where it would cover another stop', () => {
  const stops = ['cairo', 'banha', 'alexandria'].map((id) =>
    PLACES.find((place) => place.id === id)!,
  );
  const { labels } = drawMap(stops, undefined, { width: 320, height: 140 });
  expect(labels.filter(({ isStop }) => isStop).map(({ place }) => place.id)).toEqual([
    'alexandria',
    'cairo',
  ]);
});

test('every town counts as near Egypt, and Beirut does not', () => {
  expect(PLACES.filter((place) => !isNearEgypt(place))).toEqual([]);
  expect(isNearEgypt({ lat: 33.82, lon: 35.49 })).toBe(false);
});

test('a town is not named where the route would run through its name', () => {
  const stops = ['cairo', 'tanta', 'alexandria'].map(placeOf);
  const { labels } = drawMap(stops, undefined, { width: 372, height: 348 });
  const named = labels.map(({ place }) => place.id);
  expect(named).toEqual(expect.arrayContaining(['cairo', 'tanta', 'alexandria']));
  expect(named).not.toContain('banha');
  expect(named).not.toContain('damanhour');
});

test.each([
  ['Karim Mansour', 'Karim'],
  ['عبد الرحمن السيد', 'عبد الرحمن'],
  ['عبدالله حسن', 'عبدالله'],
  ['Abd El Rahman Ali', 'Abd El Rahman'],
  ['Abdullah Omar', 'Abdullah'],
  ['', ''],
])('the first name of "%s" is "%s"', (name, first) => {
  expect(firstNameOf(name)).toBe(first);
});
