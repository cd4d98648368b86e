import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { type Page, ReturnsPage } from '../paging/paging';
import { TripCriteria, TripSearchQuery } from './trip-search.requests';
import { RouteView, TripDay, TripMatch } from './trip-search.responses';
import { TripSearchService } from './trip-search.service';

@Controller()
export class TripSearchController {
  constructor(private readonly search: TripSearchService) {}

  @Get('trips')
  @ReturnsPage(TripMatch)
  searchTrips(@Me() me: SignedInUser, @Query() query: TripSearchQuery): Promise<Page<TripMatch>> {
    return this.search.find(me, query);
  }

  @Get('trip-days')
  @ApiOperation({ summary: 'The number of trips and the lowest price, for a week from `date`' })
  @ReturnsPage(TripDay)
  async listTripDays(
    @Me() me: SignedInUser,
    @Query() criteria: TripCriteria,
  ): Promise<Page<TripDay>> {
    return { items: await this.search.outlook(me, criteria), nextCursor: null };
  }

  @Get('popular-routes')
  @ReturnsPage(RouteView)
  async listPopularRoutes(): Promise<Page<RouteView>> {
    return { items: await this.search.popularRoutes(), nextCursor: null };
  }
}
