import { MINUTE } from './time';
import { sum } from './world';

/** North to south along the Nile. */
const COORDINATES = {
  alexandria: [31.20176, 29.91582],
  damanhour: [31.03408, 30.46823],
  tanta: [30.78847, 31.00192],
  banha: [30.45977, 31.1842],
  cairo: [30.06263, 31.24967],
  'beni-suef': [29.07441, 31.09785],
  minya: [28.09193, 30.75813],
} as const;

type City = keyof typeof COORDINATES;
export const CITIES = Object.keys(COORDINATES) as City[];

/** From one stop to a later one, so the legs `from` to `to - 1`. */
export interface Part {
  from: number;
  to: number;
}

function pointOnGlobe(city: City): number[] {
  const [lat = 0, lon = 0] = COORDINATES[city].map((degrees) => (degrees * Math.PI) / 180);
  return [Math.cos(lat) * Math.cos(lon), Math.cos(lat) * Math.sin(lon), Math.sin(lat)];
}

function roadKm(from: City, to: City): number {
  const other = pointOnGlobe(to);
  const angle = Math.acos(sum(pointOnGlobe(from).map((along, axis) => along * other[axis]!)));
  return Math.round(1.2 * 6371 * angle);
}

export class Route {
  readonly legKm: number[];

  constructor(readonly cities: City[]) {
    this.legKm = cities.slice(1).map((city, leg) => roadKm(cities[leg]!, city));
  }

  get legs(): number {
    return this.legKm.length;
  }

  equals(other: Route): boolean {
    return this.cities.join() === other.cities.join();
  }

  timeTo(stop: number): number {
    return sum(this.legKm.slice(0, stop).map((km) => Math.round((km * 60) / 80))) * MINUTE;
  }

  /** Whole pounds for each leg, which add up to `price`. */
  pricesByDistance(price: number): number[] {
    const upTo = (stop: number): number => Math.round((price * this.kmTo(stop)) / this.kmTo());
    return this.legKm.map((_, leg) => Math.max(1, upTo(leg + 1) - upTo(leg)));
  }

  /** A seat's share of `cost` in whole pounds, given how many sit in the car on each leg. */
  shareOf(cost: number, { from, to }: Part, peopleOnLeg: number[]): number {
    // Every number of people up to eight divides it, so no fraction is rounded before the last.
    const scale = 840;
    const shares = this.legKm.map((km, leg) => (cost * km * scale) / peopleOnLeg[leg]!);
    return Math.ceil(sum(shares.slice(from, to)) / (this.kmTo() * scale));
  }

  private kmTo(stop = this.legs): number {
    return sum(this.legKm.slice(0, stop));
  }
}
