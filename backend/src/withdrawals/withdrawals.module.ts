import { Module } from '@nestjs/common';
import { CasesModule } from '../cases/cases.module';
import { Payouts } from './payouts';
import { WithdrawalsAdminController } from './withdrawals-admin.controller';
import { WithdrawalsController } from './withdrawals.controller';
import { WithdrawalsService } from './withdrawals.service';

@Module({
  imports: [CasesModule],
  controllers: [WithdrawalsController, WithdrawalsAdminController],
  providers: [WithdrawalsService, Payouts],
  exports: [WithdrawalsService],
})
export class WithdrawalsModule {}
