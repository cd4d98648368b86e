import { type Piastres, piastres } from '@intercity/domain/money';
import { Body, Controller, Delete, Get, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import * as In from '../http/request-fields';
import { Creates, Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { NewWithdrawal } from '../withdrawals/withdrawals.requests';
import { toWithdrawalView, WithdrawalView } from '../withdrawals/withdrawals.responses';
import { DeletionCheck } from './account-deletion.responses';
import { AccountDeletionService } from './account-deletion.service';

class DeletionQuery {
  @In.ShownAmount() giveUp: Piastres = piastres(0);
}

@EvenIfSuspended()
@Controller('me')
export class AccountDeletionController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Get('deletion')
  @Returns(DeletionCheck)
  checkDeletion(@Me() me: SignedInUser): Promise<DeletionCheck> {
    return this.deletion.check(me.id);
  }

  @Command('closing-withdrawal')
  @Creates(WithdrawalView)
  async requestClosingWithdrawal(
    @Me() me: SignedInUser,
    @Body() request: NewWithdrawal,
  ): Promise<WithdrawalView> {
    return toWithdrawalView(await this.deletion.withdrawEverything(me.id, request));
  }

  @Command('closing-withdrawal/cancel')
  @ReturnsNothing()
  keepAccount(@Me() me: SignedInUser): Promise<void> {
    return this.deletion.keep(me.id);
  }

  @Delete()
  @ReturnsNothing()
  deleteMe(@Me() me: SignedInUser, @Query() { giveUp }: DeletionQuery): Promise<void> {
    return this.deletion.delete(me.id, giveUp);
  }
}
