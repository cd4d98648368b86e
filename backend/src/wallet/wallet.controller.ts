import { Controller, Get, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Returns } from '../http/routes';
import { type Page, ReturnsPage } from '../paging/paging';
import { Statement, StatementQuery } from './statement';
import { toWalletView, TransactionView, WalletView } from './wallet.responses';
import { WalletService } from './wallet.service';

@Controller('wallet')
export class WalletController {
  constructor(
    private readonly wallets: WalletService,
    private readonly statement: Statement,
  ) {}

  @Get()
  @Returns(WalletView)
  async getWallet(@Me() me: SignedInUser): Promise<WalletView> {
    return toWalletView(await this.wallets.walletOf(me.id));
  }

  @Get('transactions')
  @ReturnsPage(TransactionView)
  listTransactions(
    @Me() me: SignedInUser,
    @Query() query: StatementQuery,
  ): Promise<Page<TransactionView>> {
    return this.statement.of(me.id, query);
  }
}
