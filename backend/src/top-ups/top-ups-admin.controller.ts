import { readBankReference } from '@intercity/domain/banking';
import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { Rejection } from '../http/rejection.request';
import * as In from '../http/request-fields';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, ReturnsPage } from '../paging/paging';
import { TopUpDecisions } from './top-up-decisions';
import { TopUpView, toTopUpView, TransferView } from './top-ups.responses';
import { TransferQuery, TransferQueue } from './transfer-queue';

class TransferConfirmation {
  @In.Field(readBankReference, { type: String }, { description: 'From the bank statement.' })
  bankReference!: string;
}

@OperatorsOnly()
@Controller('admin/top-ups')
export class TopUpsAdminController {
  constructor(
    private readonly queue: TransferQueue,
    private readonly decisions: TopUpDecisions,
  ) {}

  @Get()
  @ReturnsPage(TransferView)
  listTransfers(@Query() query: TransferQuery): Promise<Page<TransferView>> {
    return this.queue.list(query);
  }

  @Command(':id/confirm')
  @Returns(TopUpView)
  async confirmTransfer(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { bankReference }: TransferConfirmation,
  ): Promise<TopUpView> {
    return toTopUpView(await this.decisions.confirmTransfer(me.id, id, bankReference));
  }

  @Command(':id/reject')
  @Returns(TopUpView)
  async rejectTransfer(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { reason }: Rejection,
  ): Promise<TopUpView> {
    return toTopUpView(await this.decisions.rejectTransfer(me.id, id, reason));
  }
}
