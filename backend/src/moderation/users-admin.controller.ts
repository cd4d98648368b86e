import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { Account } from '../users/users.responses';
import { Statement } from '../wallet/statement';
import { TransactionView } from '../wallet/wallet.responses';
import { Suspension, UserQuery } from './moderation.requests';
import { Suspensions } from './suspensions';
import { UserDirectory, UserFile } from './user-directory';

@OperatorsOnly()
@Controller('admin/users')
export class UsersAdminController {
  constructor(
    private readonly directory: UserDirectory,
    private readonly suspensions: Suspensions,
    private readonly statement: Statement,
  ) {}

  @Get()
  @ReturnsPage(Account)
  findUsers(@Query() query: UserQuery): Promise<Page<Account>> {
    return this.directory.find(query);
  }

  @Get(':id')
  @Returns(UserFile)
  getUserFile(@IdParam() id: string): Promise<UserFile> {
    return this.directory.fileOf(id);
  }

  @Get(':id/transactions')
  @ReturnsPage(TransactionView)
  listUserTransactions(
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<TransactionView>> {
    return this.statement.of(id, query);
  }

  @Command(':id/suspend')
  @Returns(UserFile)
  async suspendUser(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { reason }: Suspension,
  ): Promise<UserFile> {
    await this.suspensions.suspend(me.id, id, reason);
    return this.directory.fileOf(id);
  }

  @Command(':id/restore')
  @Returns(UserFile)
  async restoreUser(@Me() me: SignedInOperator, @IdParam() id: string): Promise<UserFile> {
    await this.suspensions.restore(me.id, id);
    return this.directory.fileOf(id);
  }
}
