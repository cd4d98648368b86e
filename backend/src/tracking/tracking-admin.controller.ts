import { Controller, Get } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { Audit } from '../audit/audit';
import { Database } from '../database/database';
import { IdParam, Returns } from '../http/routes';
import { Trip } from '../trips/trip.entity';
import { Positions } from './positions';
import { LastPosition } from './tracking.responses';

@OperatorsOnly()
@Controller('admin')
export class TrackingAdminController {
  constructor(
    private readonly db: Database,
    private readonly audit: Audit,
    private readonly positions: Positions,
  ) {}

  @Get('trips/:id/position')
  @Returns(LastPosition)
  async getTripPosition(@Me() me: SignedInOperator, @IdParam() id: string): Promise<LastPosition> {
    const trip = await this.db.get(Trip, id);
    await this.audit.recordView(me.id, 'position.viewed', id, { userId: trip.driverId });
    return { position: await this.positions.latest(trip) };
  }
}
