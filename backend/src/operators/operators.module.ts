import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { AuditLog } from './audit-log';
import { OperatorSessions } from './operator-sessions';
import { OperatorSignInController } from './operator-sign-in.controller';
import { OperatorsController } from './operators.controller';
import { OperatorsService } from './operators.service';

@Module({
  imports: [AuthModule],
  controllers: [OperatorSignInController, OperatorsController],
  providers: [OperatorsService, OperatorSessions, AuditLog],
  exports: [OperatorsService],
})
export class OperatorsModule {}
