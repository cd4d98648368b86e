import { Module } from '@nestjs/common';
import { OperatorSessions } from './operator-sessions';
import { OperatorSignInController } from './operator-sign-in.controller';
import { OperatorsService } from './operators.service';

@Module({
  controllers: [OperatorSignInController],
  providers: [OperatorsService, OperatorSessions],
  exports: [OperatorsService],
})
export class OperatorsModule {}
