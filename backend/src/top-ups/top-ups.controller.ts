import { TOP_UP_POUNDS } from '@intercity/domain/limits';
import type { Piastres } from '@intercity/domain/money';
import { Body, Controller, Get, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Settings } from '../config/settings';
import * as In from '../http/request-fields';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, pageOf, PageQuery, ReturnsPage } from '../paging/paging';
import { TopUpDecisions } from './top-up-decisions';
import type { TopUp } from './top-up.entity';
import { TopUpView, toTopUpView } from './top-ups.responses';
import { TopUpsService } from './top-ups.service';

class NewTopUp {
  @In.Piastres(TOP_UP_POUNDS) amount!: Piastres;
}

@Controller()
export class TopUpsController {
  constructor(
    private readonly settings: Settings,
    private readonly topUps: TopUpsService,
    private readonly decisions: TopUpDecisions,
  ) {}

  @Command('top-ups')
  @Creates(TopUpView)
  async createTopUp(@Me() me: SignedInUser, @Body() { amount }: NewTopUp): Promise<TopUpView> {
    return this.show(await this.topUps.create(me.id, amount));
  }

  @Get('top-ups/:id')
  @Returns(TopUpView)
  async getTopUp(@Me() me: SignedInUser, @IdParam() id: string): Promise<TopUpView> {
    return this.show(await this.topUps.poll(me.id, id));
  }

  @Get('me/awaited-transfers')
  @ReturnsPage(TopUpView)
  async listAwaitedTransfers(
    @Me() me: SignedInUser,
    @Query() query: PageQuery,
  ): Promise<Page<TopUpView>> {
    const transfers = await this.topUps.awaitedTransfersOf(me.id, query);
    return pageOf(transfers, query, (topUp) => this.show(topUp));
  }

  @EvenIfSuspended()
  @Command('top-ups/:id/abandon')
  @Returns(TopUpView)
  async abandonTransfer(@Me() me: SignedInUser, @IdParam() id: string): Promise<TopUpView> {
    return this.show(await this.decisions.byPayer(me.id, id, 'transfer', 'cancelled'));
  }

  private show(topUp: TopUp): TopUpView {
    return toTopUpView(topUp, this.settings.transferAccount);
  }
}
