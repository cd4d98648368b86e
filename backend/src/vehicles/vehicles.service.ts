import { assertModelYear, type VehicleDetails } from '@intercity/domain/vehicle';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { newestFirst, type Page, pageOf, type PageQuery } from '../paging/paging';
import { AccountDeleted } from '../users/account.events';
import { Vehicle } from './vehicle.entity';
import { toVehicleView, type VehicleView } from './vehicles.responses';

const OWNED = 'FROM vehicles WHERE "ownerId" = $1 AND id = $2';

@Injectable()
export class VehiclesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    events: EventBus,
  ) {
    events.on(AccountDeleted, ({ userId }) => db.delete(Vehicle, { ownerId: userId }));
  }

  async list(ownerId: string, query: PageQuery): Promise<Page<VehicleView>> {
    const vehicles = await this.db.rows<Vehicle>(
      'SELECT * FROM vehicles WHERE "ownerId" = $1 AND id < $2 ORDER BY id DESC LIMIT $3',
      [ownerId, ...newestFirst(query)],
    );
    return pageOf(vehicles, query, toVehicleView);
  }

  findOwned(ownerId: string, id: string): Promise<Vehicle | undefined> {
    return this.db.row<Vehicle>(`SELECT * ${OWNED}`, [ownerId, id]);
  }

  add(ownerId: string, details: VehicleDetails): Promise<Vehicle> {
    assertModelYear(details.year, this.clock.now());
    return this.db.insert(Vehicle, {
      ...details,
      id: newId(),
      createdAt: this.clock.now(),
      ownerId,
    });
  }

  async replace(ownerId: string, id: string, details: VehicleDetails): Promise<Vehicle> {
    assertModelYear(details.year, this.clock.now());
    const vehicle = await this.db.one<Vehicle>(`SELECT * ${OWNED}`, [ownerId, id]);
    await this.db.update(Vehicle, vehicle, details);
    return vehicle;
  }

  async remove(ownerId: string, id: string): Promise<void> {
    await this.db.one(`DELETE ${OWNED} RETURNING id`, [ownerId, id]);
  }
}
