import { Body, Controller, Get, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, pageOf, PageQuery, ReturnsPage } from '../paging/paging';
import { NewWithdrawal } from './withdrawals.requests';
import { toWithdrawalView, WithdrawalDetails, WithdrawalView } from './withdrawals.responses';
import { WithdrawalsService } from './withdrawals.service';

@Controller('withdrawals')
export class WithdrawalsController {
  constructor(private readonly withdrawals: WithdrawalsService) {}

  @EvenIfSuspended()
  @Command()
  @Creates(WithdrawalView)
  async requestWithdrawal(
    @Me() me: SignedInUser,
    @Body() request: NewWithdrawal,
  ): Promise<WithdrawalView> {
    return toWithdrawalView(await this.withdrawals.request(me.id, request));
  }

  @Get()
  @ReturnsPage(WithdrawalView)
  async listWithdrawals(
    @Me() me: SignedInUser,
    @Query() query: PageQuery,
  ): Promise<Page<WithdrawalView>> {
    return pageOf(await this.withdrawals.listOf(me.id, query), query, toWithdrawalView);
  }

  @Get(':id')
  @Returns(WithdrawalDetails)
  async getWithdrawal(@Me() me: SignedInUser, @IdParam() id: string): Promise<WithdrawalDetails> {
    const withdrawal = await this.withdrawals.getOwn(me.id, id);
    return { ...toWithdrawalView(withdrawal), awaitsReport: withdrawal.awaitsReport };
  }
}
