import { Module } from '@nestjs/common';
import { CasesModule } from '../cases/cases.module';
import { ClosingWithdrawals } from './closing-withdrawals';
import { Payouts } from './payouts';
import { WithdrawalsAdminController } from './withdrawals-admin.controller';
import { WithdrawalsController } from './withdrawals.controller';
import { WithdrawalsService } from './withdrawals.service';

@Module({
  imports: [CasesModule],
  controllers: [WithdrawalsController, WithdrawalsAdminController],
  providers: [WithdrawalsService, ClosingWithdrawals, Payouts],
  exports: [WithdrawalsService, ClosingWithdrawals, Payouts],
})
export class WithdrawalsModule {}
