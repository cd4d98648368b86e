import { maySeeTrip } from '@intercity/domain/trip';
import { Refusal } from '@intercity/domain/refusal';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Database } from '../database/database';
import { Creates, IdParam, Returns } from '../http/routes';
import { type Page, ReturnsPage } from '../paging/paging';
import { UsersService } from '../users/users.service';
import { DrivenTrips } from './driven-trips';
import { TripPosting } from './trip-posting';
import { Trip } from './trip.entity';
import { MyTripsQuery, NewTrip } from './trips.requests';
import { MeetingPoints, toTripView, TripView } from './trips.responses';

@Controller()
export class TripsController {
  constructor(
    private readonly db: Database,
    private readonly users: UsersService,
    private readonly posting: TripPosting,
    private readonly driven: DrivenTrips,
  ) {}

  @Post('trips')
  @Creates(TripView)
  async postTrip(@Me() me: SignedInUser, @Body() request: NewTrip): Promise<TripView> {
    return this.driven.viewOf(await this.posting.post(me.id, request));
  }

  @Get('trips/:id')
  @Returns(TripView)
  async getTrip(@Me() me: SignedInUser, @IdParam() id: string): Promise<TripView> {
    const trip = await this.db.get(Trip, id);
    const isDriver = trip.driverId === me.id;
    if (!isDriver && !maySeeTrip(me, trip)) throw new Refusal('NOT_FOUND');
    return toTripView(trip, await this.users.publicProfileOf(trip.driverId), {
      withPlate: isDriver,
    });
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
