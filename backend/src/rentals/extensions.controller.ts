import { Body, Controller } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { ExtensionsService } from './extensions.service';
import { RentalQueries } from './rental-queries';
import { ExtensionAnswer, NewExtension } from './rentals.requests';
import { RentalDetails } from './rentals.responses';

@Controller('rentals/:id/extension')
export class ExtensionsController {
  constructor(
    private readonly queries: RentalQueries,
    private readonly extensions: ExtensionsService,
  ) {}

  @Command()
  @Returns(RentalDetails)
  requestExtension(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() extension: NewExtension,
  ): Promise<RentalDetails> {
    return this.queries.after(this.extensions.request(me.id, id, extension));
  }

  @Command('accept')
  @Returns(RentalDetails)
  acceptExtension(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() { extensionId }: ExtensionAnswer,
  ): Promise<RentalDetails> {
    return this.queries.after(this.extensions.accept(me.id, id, extensionId));
  }

  @Command('decline')
  @Returns(RentalDetails)
  declineExtension(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() { extensionId }: ExtensionAnswer,
  ): Promise<RentalDetails> {
    return this.queries.after(this.extensions.decline(me.id, id, extensionId));
  }

  @Command('withdraw')
  @Returns(RentalDetails)
  withdrawExtension(@Me() me: SignedInUser, @IdParam() id: string): Promise<RentalDetails> {
    return this.queries.after(this.extensions.withdraw(me.id, id));
  }
}
