import { Module } from '@nestjs/common';
import { Settings } from '../config/settings';
import { LocalGatewayController } from './local-gateway.controller';
import { PaymentSessions } from './payment-sessions';
import { TopUpDecisions } from './top-up-decisions';
import { LocalGateway, TopUpGateway, TransferGateway } from './top-up-gateway';
import { TopUpsAdminController } from './top-ups-admin.controller';
import { TopUpsController } from './top-ups.controller';
import { TopUpsService } from './top-ups.service';
import { TransferQueue } from './transfer-queue';

const GATEWAYS = { local: LocalGateway, transfer: TransferGateway };

@Module({
  controllers: [TopUpsController, TopUpsAdminController],
  providers: [
    TopUpsService,
    TopUpDecisions,
    TransferQueue,
    PaymentSessions,
    {
      provide: TopUpGateway,
      inject: [Settings, PaymentSessions],
      useFactory: ({ topUpGateway }: Settings, sessions: PaymentSessions) =>
        new GATEWAYS[topUpGateway](sessions),
    },
  ],
  exports: [TopUpsService, TopUpDecisions],
})
export class TopUpsModule {}

/** Lets people confirm their own payments, so the application has it only with the local gateway. */
@Module({ imports: [TopUpsModule], controllers: [LocalGatewayController] })
export class LocalGatewayModule {}
