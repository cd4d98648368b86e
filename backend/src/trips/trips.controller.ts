import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, ReturnsPage } from '../paging/paging';
import { DrivenTrips } from './driven-trips';
import { TripPosting } from './trip-posting';
import { MyTripsQuery, NewTrip } from './trips.requests';
import { MeetingPoints, TripView } from './trips.responses';

@Controller()
export class TripsController {
  constructor(
    private readonly posting: TripPosting,
    private readonly driven: DrivenTrips,
  ) {}

  @Command('trips')
  @Creates(TripView)
  async postTrip(@Me() me: SignedInUser, @Body() request: NewTrip): Promise<TripView> {
    return this.driven.viewOf(await this.posting.post(me.id, request));
  }

  @Get('me/trips')
  @ReturnsPage(TripView)
  listMyTrips(@Me() me: SignedInUser, @Query() query: MyTripsQuery): Promise<Page<TripView>> {
    return this.driven.list(me.id, query);
  }

  @Get('me/meeting-points')
  @Returns(MeetingPoints)
  async getMeetingPoints(@Me() me: SignedInUser): Promise<MeetingPoints> {
    return { points: await this.driven.meetingPoints(me.id) };
  }
}
