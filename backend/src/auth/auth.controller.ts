import { readPhone, readSignInCode } from '@intercity/domain/phone';
import { Body, Controller, Ip } from '@nestjs/common';
import { EvenIfSuspended, Me, Public } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import * as In from '../http/request-fields';
import * as Out from '../http/response-fields';
import { Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { Account, toAccount } from '../users/users.responses';
import { UsersService } from '../users/users.service';
import { Sessions } from './sessions';
import { SignInCodes } from './sign-in-codes';

class CodeRequest {
  @In.Field(readPhone, { type: String, example: '01001234567' }) phone!: string;
}

class CodeAnswer extends CodeRequest {
  @In.Field(readSignInCode, { type: String }) code!: string;
}

class CodeSent {
  @Out.Text() phone!: string;
}

class SignIn {
  @Out.Text() token!: string;
  @Out.Nested(Account) user!: Account;
}

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodes,
    private readonly sessions: Sessions,
    private readonly users: UsersService,
  ) {}

  @Public()
  @Command('otp/request')
  @Returns(CodeSent)
  async requestCode(@Body() { phone }: CodeRequest, @Ip() address: string): Promise<CodeSent> {
    await this.codes.send(phone, address);
    return { phone };
  }

  @Public()
  @Command('otp/verify')
  @Returns(SignIn)
  async verifyCode(@Body() { phone, code }: CodeAnswer): Promise<SignIn> {
    await this.codes.redeem(phone, code);
    const user = await this.users.findOrRegister(phone);
    return { token: await this.sessions.start(user.id), user: toAccount(user) };
  }

  @EvenIfSuspended()
  @Command('sign-out')
  @ReturnsNothing()
  signOut(@Me() me: SignedInUser): Promise<void> {
    return this.sessions.end(me.id, me.sessionId);
  }
}
