import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { Sessions } from './sessions';
import { SignInCodes } from './sign-in-codes';
import { LoggingSmsSender, SmsSender } from './sms-sender';

@Module({
  controllers: [AuthController],
  providers: [SignInCodes, Sessions, { provide: SmsSender, useClass: LoggingSmsSender }],
})
export class AuthModule {}
