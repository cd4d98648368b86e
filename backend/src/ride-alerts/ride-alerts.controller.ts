import { Body, Controller, Delete, Get, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { RouteOnDate, WantedSeats } from '../trip-search/trip-search.requests';
import {
  RideAlertView,
  RouteDemandView,
  toRideAlertView,
  WaitingRiders,
} from './ride-alerts.responses';
import { RideAlertsService } from './ride-alerts.service';
import { RouteDemand, RouteDemandQuery } from './route-demand';

@Controller()
export class RideAlertsController {
  constructor(
    private readonly alerts: RideAlertsService,
    private readonly demand: RouteDemand,
  ) {}

  @Command('ride-alerts')
  @Creates(RideAlertView)
  async setRideAlert(@Me() me: SignedInUser, @Body() wanted: WantedSeats): Promise<RideAlertView> {
    return toRideAlertView(await this.alerts.set(me.id, wanted));
  }

  @Get('ride-alerts')
  @ReturnsPage(RideAlertView)
  listRideAlerts(@Me() me: SignedInUser, @Query() query: PageQuery): Promise<Page<RideAlertView>> {
    return this.alerts.list(me.id, query);
  }

  @Delete('ride-alerts/:id')
  @ReturnsNothing()
  removeRideAlert(@Me() me: SignedInUser, @IdParam() id: string): Promise<void> {
    return this.alerts.remove(me.id, id);
  }

  @Get('route-demand')
  @ReturnsPage(RouteDemandView)
  listRouteDemand(
    @Me() me: SignedInUser,
    @Query() query: RouteDemandQuery,
  ): Promise<Page<RouteDemandView>> {
    return this.demand.list(me.id, query);
  }

  @Get('route-demand/count')
  @Returns(WaitingRiders)
  countWaitingRiders(@Me() me: SignedInUser, @Query() route: RouteOnDate): Promise<WaitingRiders> {
    return this.demand.on(me.id, route);
  }
}
