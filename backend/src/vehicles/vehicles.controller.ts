import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { VehicleRequest } from './vehicles.requests';
import { toVehicleView, VehicleView } from './vehicles.responses';
import { VehiclesService } from './vehicles.service';

@Controller('vehicles')
export class VehiclesController {
  constructor(private readonly vehicles: VehiclesService) {}

  @Get()
  @ReturnsPage(VehicleView)
  listVehicles(@Me() me: SignedInUser, @Query() query: PageQuery): Promise<Page<VehicleView>> {
    return this.vehicles.list(me.id, query);
  }

  @Command()
  @Creates(VehicleView)
  async addVehicle(@Me() me: SignedInUser, @Body() details: VehicleRequest): Promise<VehicleView> {
    return toVehicleView(await this.vehicles.add(me.id, details));
  }

  @Put(':id')
  @Returns(VehicleView)
  async replaceVehicle(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() details: VehicleRequest,
  ): Promise<VehicleView> {
    return toVehicleView(await this.vehicles.replace(me.id, id, details));
  }

  @Delete(':id')
  @ReturnsNothing()
  removeVehicle(@Me() me: SignedInUser, @IdParam() id: string): Promise<void> {
    return this.vehicles.remove(me.id, id);
  }
}
