import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { DrivenTrips } from '../trips/driven-trips';
import { TripChanges } from '../trips/trips.requests';
import { TripView } from '../trips/trips.responses';
import { CancellationScope } from './journeys.requests';
import { TripCancellationCost, TripDetails } from './journeys.responses';
import { JourneysService } from './journeys.service';
import { TripEditing } from './trip-editing';
import { TripReading } from './trip-reading';

@Controller('trips/:id')
export class JourneysController {
  constructor(
    private readonly driven: DrivenTrips,
    private readonly reading: TripReading,
    private readonly editing: TripEditing,
    private readonly journeys: JourneysService,
  ) {}

  @Get()
  @Returns(TripDetails)
  getTrip(@Me() me: SignedInUser, @IdParam() id: string): Promise<TripDetails> {
    return this.reading.detailsFor(me, id);
  }

  @Patch()
  @Returns(TripView)
  async updateTrip(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() changes: TripChanges,
  ): Promise<TripView> {
    return this.driven.viewOf(await this.editing.edit(me.id, id, changes));
  }

  @Command('start')
  @Returns(TripView)
  async startTrip(@Me() me: SignedInUser, @IdParam() id: string): Promise<TripView> {
    return this.driven.viewOf(await this.journeys.start(me.id, id));
  }

  @Command('complete')
  @EvenIfSuspended()
  @Returns(TripView)
  async completeTrip(@Me() me: SignedInUser, @IdParam() id: string): Promise<TripView> {
    return this.driven.viewOf(await this.journeys.complete(me.id, id));
  }

  @Get('cancellation')
  @Returns(TripCancellationCost)
  getTripCancellationCost(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Query() scope: CancellationScope,
  ): Promise<TripCancellationCost> {
    return this.journeys.cancellationCost(me.id, id, scope);
  }

  @Command('cancel')
  @EvenIfSuspended()
  @Returns(TripView)
  async cancelTrip(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() scope: CancellationScope,
  ): Promise<TripView> {
    return this.driven.viewOf(await this.journeys.cancel(me.id, id, scope));
  }
}
