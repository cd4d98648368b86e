import { Module } from '@nestjs/common';
import { WithdrawalsModule } from '../withdrawals/withdrawals.module';
import { AccountDeletionController } from './account-deletion.controller';
import { AccountDeletionService } from './account-deletion.service';
import { Erasure } from './erasure';
import { PolicyPagesController } from './policy-pages.controller';

@Module({
  imports: [WithdrawalsModule],
  controllers: [AccountDeletionController, PolicyPagesController],
  providers: [AccountDeletionService, Erasure],
})
export class AccountDeletionModule {}
