import { Body, Controller, Get, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { CancellationsService } from './cancellations.service';
import { RentalQueries } from './rental-queries';
import { MyRentalsQuery, NewRental, RentalCancellation, RentalComplaint } from './rentals.requests';
import { CarEarnings, RentalDetails, RentalView } from './rentals.responses';
import { RequestsService } from './requests.service';

@Controller()
export class RentalsController {
  constructor(
    private readonly queries: RentalQueries,
    private readonly requests: RequestsService,
    private readonly cancellations: CancellationsService,
  ) {}

  @Get('me/rentals')
  @ReturnsPage(RentalView)
  listMyRentals(@Me() me: SignedInUser, @Query() query: MyRentalsQuery): Promise<Page<RentalView>> {
    return this.queries.listOf(me.id, query);
  }

  @Get('me/car-earnings')
  @ReturnsPage(CarEarnings)
  listCarEarnings(@Me() me: SignedInUser, @Query() query: PageQuery): Promise<Page<CarEarnings>> {
    return this.queries.earningsOf(me.id, query);
  }

  @Command('rentals')
  @Creates(RentalDetails)
  requestRental(@Me() me: SignedInUser, @Body() request: NewRental): Promise<RentalDetails> {
    return this.queries.after(this.requests.request(me.id, request));
  }

  @Get('rentals/:id')
  @Returns(RentalDetails)
  getRental(@Me() me: SignedInUser, @IdParam() id: string): Promise<RentalDetails> {
    return this.queries.detailsOf(id, me.id);
  }

  @Command('rentals/:id/accept')
  @Returns(RentalDetails)
  acceptRental(@Me() me: SignedInUser, @IdParam() id: string): Promise<RentalDetails> {
    return this.queries.after(this.requests.accept(me.id, id));
  }

  @Command('rentals/:id/decline')
  @Returns(RentalDetails)
  declineRental(@Me() me: SignedInUser, @IdParam() id: string): Promise<RentalDetails> {
    return this.queries.after(this.requests.decline(me.id, id));
  }

  @Command('rentals/:id/cancel')
  @Returns(RentalDetails)
  cancelRental(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() { expectedRefund }: RentalCancellation,
  ): Promise<RentalDetails> {
    return this.queries.after(this.cancellations.cancel(me.id, id, expectedRefund));
  }

  @Command('rentals/:id/no-show')
  @EvenIfSuspended()
  @Returns(RentalDetails)
  reportRentalNoShow(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() complaint: RentalComplaint,
  ): Promise<RentalDetails> {
    return this.queries.after(this.cancellations.reportNoShow(me.id, id, complaint));
  }
}
