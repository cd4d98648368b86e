import { Body, Controller, Post } from '@nestjs/common';
import { Public } from '../access/access.decorators';
import * as In from '../http/request-fields';
import * as Out from '../http/response-fields';
import { Returns } from '../http/routes';
import { OperatorSessions } from './operator-sessions';

class OperatorCredentials {
  @In.Email() email!: string;
  @In.Text({ max: 200 }) password!: string;
}

class OperatorSignIn {
  @Out.Text() token!: string;
}

@Controller('admin')
export class OperatorSignInController {
  constructor(private readonly sessions: OperatorSessions) {}

  @Public()
  @Post('sign-in')
  @Returns(OperatorSignIn)
  async signInOperator(@Body() { email, password }: OperatorCredentials): Promise<OperatorSignIn> {
    return { token: await this.sessions.signIn(email, password) };
  }
}
