import type { Point } from '@intercity/domain/distance';
import type { Size } from '@intercity/domain/map-drawing';
import type { Place } from '@intercity/domain/places';

export interface MapProps extends Size {
  stops: Place[];
  /** The part of the route to highlight. */
  ride: { fromIndex: number; toIndex: number };
  car?: Point;
}
