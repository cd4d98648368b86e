import type { Point } from '@intercity/domain/distance';
import { LATITUDE, LONGITUDE } from '@intercity/domain/tracking';
import * as In from '../http/request-fields';

export class Coordinates implements Point {
  @In.Decimal(LATITUDE) lat!: number;
  @In.Decimal(LONGITUDE) lon!: number;
}

export class TripCoordinates extends Coordinates {
  @In.Id() tripId!: string;
}

export class SosAlert {
  @In.Nested(Coordinates, { optional: true }) position?: Coordinates;
}
