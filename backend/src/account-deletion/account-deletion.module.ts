import { Module } from '@nestjs/common';
import { WithdrawalsModule } from '../withdrawals/withdrawals.module';
import { AccountDeletionController } from './account-deletion.controller';
import { AccountDeletionService } from './account-deletion.service';
import { Erasure } from './erasure';

@Module({
  imports: [WithdrawalsModule],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionService, Erasure],
})
export class AccountDeletionModule {}
