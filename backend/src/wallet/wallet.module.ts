import { Global, Module } from '@nestjs/common';
import { Holds } from './holds';
import { Ledger } from './ledger';
import { LedgerAdminController } from './ledger-admin.controller';
import { Reconciliation } from './reconciliation';
import { Statement } from './statement';
import { WalletController } from './wallet.controller';
import { WalletService } from './wallet.service';

@Global()
@Module({
  controllers: [WalletController, LedgerAdminController],
  providers: [Ledger, Holds, WalletService, Statement, Reconciliation],
  exports: [Holds, WalletService, Statement, Reconciliation],
})
export class WalletModule {}
