import { Module } from '@nestjs/common';
import { AuditLog } from './audit-log';
import { OperatorSessions } from './operator-sessions';
import { OperatorSignInController } from './operator-sign-in.controller';
import { OperatorsController } from './operators.controller';
import { OperatorsService } from './operators.service';

@Module({
  controllers: [OperatorSignInController, OperatorsController],
  providers: [OperatorsService, OperatorSessions, AuditLog],
  exports: [OperatorsService],
})
export class OperatorsModule {}
