import { REASON_LENGTH } from '@intercity/domain/limits';
import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import * as In from '../http/request-fields';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { PageQuery } from '../paging/paging';
import { StrikeRecord, StrikeView, toStrikeView } from './strikes.responses';
import { StrikesService } from './strikes.service';

class StrikeWaiver {
  @In.Text(REASON_LENGTH) reason!: string;
}

@OperatorsOnly()
@Controller('admin')
export class StrikesAdminController {
  constructor(private readonly strikes: StrikesService) {}

  @Get('users/:id/strikes')
  @Returns(StrikeRecord)
  listUserStrikes(@IdParam() userId: string, @Query() query: PageQuery): Promise<StrikeRecord> {
    return this.strikes.recordOf(userId, query);
  }

  @Command('strikes/:id/waive')
  @Returns(StrikeView)
  async waiveStrike(
    @Me() operator: SignedInOperator,
    @IdParam() id: string,
    @Body() { reason }: StrikeWaiver,
  ): Promise<StrikeView> {
    return toStrikeView(await this.strikes.waive(operator.id, id, reason));
  }
}
