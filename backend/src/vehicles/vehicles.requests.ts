import {
  ANY_YEAR,
  readPlate,
  VEHICLE_SEATS,
  VEHICLE_TEXT_LENGTH,
  type VehicleDetails,
} from '@intercity/domain/vehicle';
import * as In from '../http/request-fields';

export class VehicleRequest implements VehicleDetails {
  @In.Text(VEHICLE_TEXT_LENGTH) make!: string;
  @In.Text(VEHICLE_TEXT_LENGTH) model!: string;
  @In.WholeNumber(ANY_YEAR) year!: number;
  @In.Text(VEHICLE_TEXT_LENGTH) color!: string;
  @In.Field(readPlate, { type: String, example: 'س ص ع 1234' }) plate!: string;
  @In.WholeNumber(VEHICLE_SEATS, { description: "The driver's seat included." }) seats!: number;
}
