import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { MINUTE, SECOND } from '@intercity/domain/durations';
import { drawMap, pathThrough } from '@intercity/domain/map-drawing';
import { firstNameOf } from '@intercity/domain/people';
import { type Place, placeOf } from '@intercity/domain/places';
import {
  EMERGENCY_NUMBER,
  isNearEgypt,
  POSITION_INTERVAL,
  POSITION_STALE_AFTER,
} from '@intercity/domain/tracking';
import { hasTripEnded, isAwaitingStart } from '@intercity/domain/trip';
import { placeIdsAlong, stopAt, timeAtStop } from '@intercity/domain/trip-legs';
import { type PageLanguage, pageTemplate } from '../http/pages';
import { SHARE_WORDS, type ShareWords } from './share-page.words';
import type { CarPosition } from './tracking.responses';
import type { Traveller } from './travellers';

interface SharedTrip extends Traveller {
  driverName: string;
  position: CarPosition | null;
}

const MAP_SIZE = { width: 360, height: 280 };

// Unlike a reload, a failed fetch leaves the last position on screen.
const REFRESH_SCRIPT = `setInterval(async () => {
  const response = !document.hidden && (await fetch(location.href).catch(() => null));
  if (!response || response.status >= 500) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  document.querySelector('main').replaceWith(page.querySelector('main'));
}, ${POSITION_INTERVAL});`;

export const SHARE_PAGE_POLICY = [
  "default-src 'none'",
  "connect-src 'self'",
  'img-src data:',
  "style-src 'unsafe-inline'",
  `script-src 'sha256-${createHash('sha256').update(REFRESH_SCRIPT).digest('base64')}'`,
].join('; ');

const render = pageTemplate(join(__dirname, 'share-page.hbs'));

/** The page behind a share link, in one language. */
export class SharePage {
  private readonly words: ShareWords;
  private readonly clockTime: Intl.DateTimeFormat;
  private readonly date: Intl.DateTimeFormat;
  private readonly ago: Intl.RelativeTimeFormat;

  constructor(private readonly language: PageLanguage) {
    this.words = SHARE_WORDS[language];
    const inCairo = (parts: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
      new Intl.DateTimeFormat(this.words.locale, { ...parts, timeZone: 'Africa/Cairo' });
    this.clockTime = inCairo({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
    this.date = inCairo({ weekday: 'short', day: 'numeric', month: 'short' });
    this.ago = new Intl.RelativeTimeFormat(this.words.locale);
  }

  ofDeadLink(reason: 'ended' | 'unknown'): string {
    return render({ language: this.language, ...this.words[reason] });
  }

  of(shared: SharedTrip): string {
    const { words, language } = this;
    const { trip, toIndex, position } = shared;
    const stops = placeIdsAlong(trip.stops, shared).map(placeOf);
    const [from, to] = [this.nameOf(stopAt(stops, 0)), this.nameOf(stopAt(stops, -1))];
    const car = position && isNearEgypt(position) ? position : undefined;
    const arrivesAt = car
      ? car.arrivals.find(({ stopIndex }) => stopIndex === toIndex)?.at
      : timeAtStop(trip, toIndex);
    const stage = isAwaitingStart(trip.status) ? 'waiting' : trip.status;
    const hasEnded = hasTripEnded(trip.status);

    return render({
      language,
      title: `${from} ${words.arrow} ${to}`,
      status: arrivesAt || hasEnded ? words.status[stage] : words.reached(to),
      warning: stage === 'started' && this.warningAbout(position),
      map: this.map(stops, car),
      arrival: arrivesAt && !hasEnded && { label: words.arrival(to), ...this.when(arrivesAt) },
      facts: this.facts(shared).map(([label, value]) => ({ label, value })),
      emergency: { label: words.emergency, number: EMERGENCY_NUMBER },
      script: !hasEnded && REFRESH_SCRIPT,
    });
  }

  private warningAbout(position: CarPosition | null): string | undefined {
    if (!position) return this.words.noPosition;
    if (!isNearEgypt(position)) return this.words.abroad;
    const age = position.ageSeconds * SECOND;
    if (age < POSITION_STALE_AFTER) return undefined;
    return this.words.stale(this.ago.format(-Math.floor(age / MINUTE), 'minutes'));
  }

  private map(stops: Place[], car?: CarPosition): object {
    const map = drawMap(stops, car, MAP_SIZE);
    return {
      ...map,
      ...MAP_SIZE,
      label: this.words.map,
      route: pathThrough(map.stops),
      labels: map.labels.map((label) => ({ ...label, name: this.nameOf(label.place) })),
    };
  }

  /** Anyone can be sent the link, so it shows neither the plate nor the driver's full name. */
  private facts({ trip, fromIndex, driverName, position }: SharedTrip): string[][] {
    const { words } = this;
    const { make, model, color } = trip.car;
    const moment = (at: Date | string): string => Object.values(this.when(at)).join(' · ');
    const whereabouts = position
      ? [
          ...(isNearEgypt(position)
            ? [[words.near, this.nameOf(placeOf(position.nearPlaceId))]]
            : []),
          [words.coordinates, `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`],
          [words.updated, moment(position.recordedAt)],
        ]
      : [[words.departure, moment(timeAtStop(trip, fromIndex))]];
    return [
      [words.driver, firstNameOf(driverName)],
      [words.car, `${make} ${model}`],
      [words.color, color],
      ...whereabouts,
    ];
  }

  private when(at: Date | string): { date: string; time: string } {
    return { date: this.date.format(new Date(at)), time: this.clockTime.format(new Date(at)) };
  }

  private nameOf(place: Place): string {
    return place[this.words.placeName];
  }
}
