import { Module } from '@nestjs/common';
import { ChatAdminController } from './chat-admin.controller';
import { ChatController } from './chat.controller';
import { ChatGateway } from './chat.gateway';
import { ChatQueries } from './chat-queries';
import { ChatService } from './chat.service';

@Module({
  controllers: [ChatController, ChatAdminController],
  providers: [ChatService, ChatQueries, ChatGateway],
})
export class ChatModule {}
