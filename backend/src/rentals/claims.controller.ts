import { Body, Controller } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { ClaimsService } from './claims.service';
import { RentalQueries } from './rental-queries';
import { NewClaim, RentalComplaint } from './rentals.requests';
import { RentalDetails } from './rentals.responses';

@EvenIfSuspended()
@Controller('rentals/:id')
export class ClaimsController {
  constructor(
    private readonly queries: RentalQueries,
    private readonly claims: ClaimsService,
  ) {}

  @Command('claim')
  @Returns(RentalDetails)
  makeClaim(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() claim: NewClaim,
  ): Promise<RentalDetails> {
    return this.queries.after(this.claims.make(me.id, id, claim));
  }

  @Command('claim/accept')
  @Returns(RentalDetails)
  acceptClaim(@Me() me: SignedInUser, @IdParam() id: string): Promise<RentalDetails> {
    return this.queries.after(this.claims.accept(me.id, id));
  }

  @Command('claim/dispute')
  @Returns(RentalDetails)
  disputeClaim(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() complaint: RentalComplaint,
  ): Promise<RentalDetails> {
    return this.queries.after(this.claims.dispute(me.id, id, complaint));
  }

  @Command('release-deposit')
  @Returns(RentalDetails)
  releaseDeposit(@Me() me: SignedInUser, @IdParam() id: string): Promise<RentalDetails> {
    return this.queries.after(this.claims.waive(me.id, id));
  }
}
