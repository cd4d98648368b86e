import type { Point } from '@intercity/domain/distance';
import type { Size } from '@intercity/domain/map-drawing';
import type { Place } from '@intercity/domain/places';

export interface MapProps extends Size {
  stops: Place[];
  car?: Point;
}
