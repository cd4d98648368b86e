import { Controller, Get, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Returns } from '../http/routes';
import { PageQuery } from '../paging/paging';
import { StrikeRecord } from './strikes.responses';
import { StrikesService } from './strikes.service';

@Controller()
export class StrikesController {
  constructor(private readonly strikes: StrikesService) {}

  @Get('me/strikes')
  @Returns(StrikeRecord)
  listMyStrikes(@Me() me: SignedInUser, @Query() query: PageQuery): Promise<StrikeRecord> {
    return this.strikes.recordOf(me.id, query);
  }
}
