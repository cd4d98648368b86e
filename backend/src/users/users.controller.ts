import { cairoDate } from '@intercity/domain/cairo-time';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { ProfileChanges } from './users.requests';
import { Account, PersonView, toAccount } from './users.responses';
import { UsersService } from './users.service';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('me')
  @Returns(Account)
  async getMe(@Me() me: SignedInUser): Promise<Account> {
    return toAccount(await this.users.get(me.id));
  }

  @EvenIfSuspended()
  @Patch('me')
  @Returns(Account)
  async updateMe(@Me() me: SignedInUser, @Body() changes: ProfileChanges): Promise<Account> {
    return toAccount(await this.users.updateProfile(me.id, changes));
  }

  @Get('users/:id')
  @Returns(PersonView)
  async getPerson(@IdParam() id: string): Promise<PersonView> {
    const { createdAt } = await this.users.get(id);
    return { ...(await this.users.publicProfileOf(id)), joinedOn: cairoDate(createdAt) };
  }
}
