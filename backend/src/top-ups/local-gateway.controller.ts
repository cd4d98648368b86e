import { Controller } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { TopUpDecisions } from './top-up-decisions';
import { TopUpView, toTopUpView } from './top-ups.responses';

@Controller('top-ups/:id')
export class LocalGatewayController {
  constructor(private readonly decisions: TopUpDecisions) {}

  @Command('confirm')
  @Returns(TopUpView)
  async confirmTopUp(@Me() me: SignedInUser, @IdParam() id: string): Promise<TopUpView> {
    return toTopUpView(await this.decisions.byPayer(me.id, id, 'local', 'done'));
  }

  @Command('fail')
  @Returns(TopUpView)
  async failTopUp(@Me() me: SignedInUser, @IdParam() id: string): Promise<TopUpView> {
    return toTopUpView(await this.decisions.byPayer(me.id, id, 'local', 'failed'));
  }

  @Command('cancel')
  @Returns(TopUpView)
  async cancelTopUp(@Me() me: SignedInUser, @IdParam() id: string): Promise<TopUpView> {
    return toTopUpView(await this.decisions.byPayer(me.id, id, 'local', 'cancelled'));
  }
}
