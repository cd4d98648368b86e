import { Global, Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller';
import { NotificationsService } from './notifications.service';
import { PushSender } from './push-sender';
import { SocketPushSender } from './socket-push-sender';

@Global()
@Module({
  controllers: [NotificationsController],
  providers: [NotificationsService, { provide: PushSender, useClass: SocketPushSender }],
  exports: [PushSender, NotificationsService],
})
export class NotificationsModule {}
