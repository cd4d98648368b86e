import { Body, Controller, Get } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { RentalQueries } from './rental-queries';
import { RentalDecision } from './rentals.requests';
import { RentalDetails } from './rentals.responses';
import { RulingsService } from './rulings.service';

@OperatorsOnly()
@Controller('admin/rentals/:id')
export class RentalsAdminController {
  constructor(
    private readonly queries: RentalQueries,
    private readonly rulings: RulingsService,
  ) {}

  @Get()
  @Returns(RentalDetails)
  getRentalEvidence(@IdParam() id: string): Promise<RentalDetails> {
    return this.queries.detailsOf(id);
  }

  @Command('ruling')
  @Returns(RentalDetails)
  ruleOnRental(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() decision: RentalDecision,
  ): Promise<RentalDetails> {
    return this.queries.after(this.rulings.rule(me.id, id, decision));
  }
}
