import { Controller, Post } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { TopUpDecisions } from './top-up-decisions';
import { TopUpView, toTopUpView } from './top-ups.responses';

@Controller('top-ups/:id')
export class LocalGatewayController {
  constructor(private readonly decisions: TopUpDecisions) {}

  @Post('confirm')
  @Returns(TopUpView)
  async confirmTopUp(@Me() me: SignedInUser, @IdParam() id: string): Promise<TopUpView> {
    return toTopUpView(await this.decisions.byPayer(me.id, id, 'local', 'done'));
  }

  @Post('fail')
  @Returns(TopUpView)
  async failTopUp(@Me() me: SignedInUser, @IdParam() id: string): Promise<TopUpView> {
    return toTopUpView(await this.decisions.byPayer(me.id, id, 'local', 'failed'));
  }

  @Post('cancel')
  @Returns(TopUpView)
  async cancelTopUp(@Me() me: SignedInUser, @IdParam() id: string): Promise<TopUpView> {
    return toTopUpView(await this.decisions.byPayer(me.id, id, 'local', 'cancelled'));
  }
}
