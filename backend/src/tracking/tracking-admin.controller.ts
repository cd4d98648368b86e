import { Controller, Get } from '@nestjs/common';
import { OperatorsOnly } from '../access/access.decorators';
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
    private readonly positions: Positions,
  ) {}

  @Get('trips/:id/position')
  @Returns(LastPosition)
  async getTripPosition(@IdParam() id: string): Promise<LastPosition> {
    return { position: await this.positions.latest(await this.db.get(Trip, id)) };
  }
}
