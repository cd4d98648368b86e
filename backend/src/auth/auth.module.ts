import { Module } from '@nestjs/common';
import { Settings } from '../config/settings';
import { AuthController } from './auth.controller';
import { KannelSmsSender } from './kannel-sms-sender';
import { SessionStore } from './session-store';
import { Sessions } from './sessions';
import { SignInCodes } from './sign-in-codes';
import { LoggingSmsSender, SmsSender } from './sms-sender';

const smsSenderFor = ({ kannelUrl }: Settings): SmsSender =>
  kannelUrl ? new KannelSmsSender(kannelUrl) : new LoggingSmsSender();

@Module({
  controllers: [AuthController],
  providers: [
    SignInCodes,
    SessionStore,
    Sessions,
    { provide: SmsSender, inject: [Settings], useFactory: smsSenderFor },
  ],
  exports: [SessionStore],
})
export class AuthModule {}
