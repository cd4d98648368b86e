// Lays a route over the outline of Egypt, for the app and the share page to paint as SVG.
import baseMap from '../data/egypt-map.json';
import type { Point } from './distance';
import { type Place, PLACES } from './places';

export interface Size {
  width: number;
  height: number;
}

interface Pixel {
  x: number;
  y: number;
}

interface MapLabel extends Pixel {
  place: Place;
  isStop: boolean;
}

interface MapDrawing {
  /** SVG path data. */
  paths: Record<'land' | 'borders' | 'lakes' | 'rivers' | 'roads', string>;
  stops: Pixel[];
  car?: Pixel;
  /** Each is placed by its centre. */
  labels: MapLabel[];
}

interface Area {
  centre: Point;
  span: Point;
}

/** A short run of one of the map's lines, and the box around it. */
interface Stretch {
  points: Point[];
  corners: Point[];
}

type Line = [lon: number, lat: number][];
type Projection = (point: Point) => Pixel;

/** Room for a name beside the outermost stop. */
const MARGIN: Pixel = { x: 56, y: 36 };
const POINTS_IN_STRETCH = 32;
/** In pixels. */
const FINEST_DETAIL = 3;
const SMALLEST_SPAN_DEGREES = 0.4;
// Egypt is small enough for one ratio, that of its middle latitude, to serve everywhere.
const LON_TO_LAT_LENGTH = 0.88;
const LABEL = { width: 96, height: 24, offset: 20 };
const CAPITALS = PLACES.filter((place) => place.kind === 'city' && place.isCapital);

function linesIn(coordinates: unknown[]): Line[] {
  const isLine = typeof (coordinates[0] as unknown[])[0] === 'number';
  return isLine ? [coordinates as Line] : (coordinates as unknown[][]).flatMap(linesIn);
}

function toStretch(part: Line): Stretch {
  const [lons, lats] = [part.map(([lon]) => lon), part.map(([, lat]) => lat)];
  return {
    points: part.map(([lon, lat]) => ({ lat, lon })),
    corners: [Math.min, Math.max].map((extreme) => ({
      lat: extreme(...lats),
      lon: extreme(...lons),
    })),
  };
}

function stretchesOf(line: Line): Stretch[] {
  return Array.from({ length: Math.ceil(line.length / POINTS_IN_STRETCH) }, (_, index) =>
    toStretch(line.slice(index * POINTS_IN_STRETCH, (index + 1) * POINTS_IN_STRETCH)),
  );
}

let mapLines: { kind: string; stretches: Stretch[] }[] | undefined;

/** Measured when first needed, so that it does not slow the app's start. */
function linesOf(...kinds: string[]): Stretch[][] {
  mapLines ??= baseMap.features.flatMap(({ properties: { kind }, geometry }) =>
    linesIn(geometry.coordinates).map((line) => ({ kind, stretches: stretchesOf(line) })),
  );
  return mapLines.filter(({ kind }) => kinds.includes(kind)).map(({ stretches }) => stretches);
}

export function areaAround(points: readonly Point[]): Area {
  const along = (axis: keyof Point): [centre: number, span: number] => {
    const values = points.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max(high - low, SMALLEST_SPAN_DEGREES)];
  };
  const [[lat, latSpan], [lon, lonSpan]] = [along('lat'), along('lon')];
  return { centre: { lat, lon }, span: { lat: latSpan, lon: lonSpan } };
}

function fit({ centre, span }: Area, { width, height }: Size): Projection {
  const scale = Math.min(
    (width - 2 * MARGIN.x) / (span.lon * LON_TO_LAT_LENGTH),
    (height - 2 * MARGIN.y) / span.lat,
  );
  return ({ lat, lon }) => ({
    x: Math.round(width / 2 + (lon - centre.lon) * LON_TO_LAT_LENGTH * scale),
    y: Math.round(height / 2 - (lat - centre.lat) * scale),
  });
}

export function pathThrough(pixels: readonly Pixel[]): string {
  return pixels.length < 2 ? '' : `M${pixels.map(({ x, y }) => `${x},${y}`).join(' ')}`;
}

/** A bit for each edge of the screen that the pixel lies beyond. */
const edgesPassed = ({ x, y }: Pixel, { width, height }: Size): number =>
  (x < 0 ? 1 : 0) | (x > width ? 2 : 0) | (y < 0 ? 4 : 0) | (y > height ? 8 : 0);

const sharedBy = (edges: number[]): number => edges.reduce((shared, next) => shared & next);

/** Keeps only the ends of a stretch that is off screen, and no detail too fine to see. */
function visiblePart(line: Stretch[], project: Projection, size: Size): Pixel[] {
  const beyond = line.map(({ corners }) =>
    sharedBy(corners.map((corner) => edgesPassed(project(corner), size))),
  );
  if (sharedBy(beyond)) return [];
  const kept: Pixel[] = [];
  line.forEach(({ points }, stretch) =>
    points.forEach((point, index) => {
      const isEnd = index === 0 || index === points.length - 1;
      if (beyond[stretch] && !isEnd) return;
      const pixel = project(point);
      const { x, y } = kept[kept.length - 1] ?? pixel;
      if (isEnd || Math.abs(pixel.x - x) + Math.abs(pixel.y - y) >= FINEST_DETAIL) kept.push(pixel);
    }),
  );
  return kept;
}

/** Points a few pixels apart, all along a line. */
function pixelsAlong(line: Pixel[]): Pixel[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const count = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / (LABEL.height / 2)) || 1;
    return Array.from({ length: count }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / count,
      y: from.y + ((to.y - from.y) * step) / count,
    }));
  });
}

/** The ends come first, then other stops, then capitals. A name that would overlap is left out. */
function placeLabels(
  stops: readonly Place[],
  marked: readonly Point[],
  project: Projection,
  size: Size,
): MapLabel[] {
  const besideStop = (place: Place): MapLabel => {
    const { x, y } = project(place);
    return { place, isStop: true, x, y: y + (y < size.height / 2 ? -1 : 1) * LABEL.offset };
  };
  const dots = marked.map(project);
  const covers = (label: Pixel) => (dot: Pixel) =>
    Math.abs(label.x - dot.x) < LABEL.width / 2 && Math.abs(label.y - dot.y) < LABEL.offset;
  const ends = [...stops.slice(-1), ...stops.slice(0, 1)].map(besideStop);
  const between = stops
    .slice(1, -1)
    .map(besideStop)
    .filter((label) => !dots.some(covers(label)));
  const overlaps = (first: Pixel) => (second: Pixel) =>
    Math.abs(first.x - second.x) < LABEL.width && Math.abs(first.y - second.y) < LABEL.height;
  const route = pixelsAlong(stops.map(project));
  const landmarks = CAPITALS.map((place) => ({ place, isStop: false, ...project(place) })).filter(
    (label) =>
      Math.abs(label.x - size.width / 2) < (size.width - LABEL.width) / 2 &&
      Math.abs(label.y - size.height / 2) < (size.height - LABEL.height) / 2 &&
      !dots.some(overlaps(label)) &&
      !route.some(covers(label)),
  );
  return [...ends, ...between, ...landmarks].reduce<MapLabel[]>(
    (placed, label) => (placed.some(overlaps(label)) ? placed : [...placed, label]),
    [],
  );
}

export function drawMap(stops: readonly Place[], car: Point | undefined, size: Size): MapDrawing {
  const marked = car ? [...stops, car] : stops;
  const project = fit(areaAround(marked), size);
  const trace = (...kinds: string[]): string =>
    linesOf(...kinds)
      .map((line) => pathThrough(visiblePart(line, project, size)))
      .join('');
  return {
    paths: {
      land: trace('outline'),
      borders: trace('governorate'),
      lakes: trace('lake'),
      rivers: trace('river', 'canal'),
      roads: trace('road'),
    },
    stops: stops.map(project),
    car: car && project(car),
    labels: placeLabels(stops, marked, project, size),
  };
}
