import { detailsOf, type VehicleDetails } from '@intercity/domain/vehicle';
import * as Out from '../http/response-fields';
import type { Vehicle } from './vehicle.entity';

export class VehicleView implements VehicleDetails {
  @Out.Id() id!: string;
  @Out.Id() ownerId!: string;
  @Out.Text() make!: string;
  @Out.Text() model!: string;
  @Out.WholeNumber() year!: number;
  @Out.Text() color!: string;
  @Out.Text() plate!: string;
  @Out.WholeNumber() seats!: number;
}

export function toVehicleView(vehicle: Vehicle): VehicleView {
  return { id: vehicle.id, ownerId: vehicle.ownerId, ...detailsOf(vehicle) };
}
