import { readBankReference } from '@intercity/domain/banking';
import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { Rejection } from '../http/rejection.request';
import * as In from '../http/request-fields';
import { IdParam, Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, ReturnsPage } from '../paging/paging';
import { Payouts } from './payouts';
import { PayoutQuery } from './withdrawals.requests';
import { PayoutView, toWithdrawalView, WithdrawalView } from './withdrawals.responses';

class PayoutProof {
  @In.Field(readBankReference, { type: String }) reference!: string;
}

@OperatorsOnly()
@Controller('admin/withdrawals')
export class WithdrawalsAdminController {
  constructor(private readonly payouts: Payouts) {}

  @Get()
  @ReturnsPage(PayoutView)
  listPayouts(@Me() me: SignedInOperator, @Query() query: PayoutQuery): Promise<Page<PayoutView>> {
    return this.payouts.list(me.id, query);
  }

  @Command(':id/reserve')
  @ReturnsNothing()
  reserveWithdrawal(@Me() me: SignedInOperator, @IdParam() id: string): Promise<void> {
    return this.payouts.reserve(me.id, id);
  }

  @Command(':id/release')
  @ReturnsNothing()
  releaseWithdrawal(@Me() me: SignedInOperator, @IdParam() id: string): Promise<void> {
    return this.payouts.release(me.id, id);
  }

  @Command(':id/pay')
  @Returns(WithdrawalView)
  async payWithdrawal(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { reference }: PayoutProof,
  ): Promise<WithdrawalView> {
    return toWithdrawalView(await this.payouts.decide(me.id, id, { status: 'paid', reference }));
  }

  @Command(':id/reject')
  @Returns(WithdrawalView)
  async rejectWithdrawal(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { reason }: Rejection,
  ): Promise<WithdrawalView> {
    return toWithdrawalView(await this.payouts.decide(me.id, id, { status: 'rejected', reason }));
  }
}
