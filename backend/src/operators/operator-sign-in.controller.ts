import { Body, Controller, Get, Put } from '@nestjs/common';
import { Me, OperatorsOnly, Public } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { OperatorSessions } from './operator-sessions';
import { OperatorCredentials, PasswordChange } from './operators.requests';
import { OperatorSignIn, OperatorView, toOperatorView } from './operators.responses';
import { OperatorsService } from './operators.service';

@OperatorsOnly()
@Controller('admin')
export class OperatorSignInController {
  constructor(
    private readonly sessions: OperatorSessions,
    private readonly operators: OperatorsService,
  ) {}

  @Public()
  @Command('sign-in')
  @Returns(OperatorSignIn)
  async signInOperator(@Body() { email, password }: OperatorCredentials): Promise<OperatorSignIn> {
    return { token: await this.sessions.signIn(email, password) };
  }

  @Command('sign-out')
  @ReturnsNothing()
  signOutOperator(@Me() me: SignedInOperator): Promise<void> {
    return this.sessions.signOut(me);
  }

  @Get('me')
  @Returns(OperatorView)
  async getSignedInOperator(@Me() me: SignedInOperator): Promise<OperatorView> {
    return toOperatorView(await this.operators.get(me.id));
  }

  @Put('me/password')
  @ReturnsNothing()
  changeOperatorPassword(
    @Me() me: SignedInOperator,
    @Body() change: PasswordChange,
  ): Promise<void> {
    return this.operators.changePassword(me, change);
  }
}
