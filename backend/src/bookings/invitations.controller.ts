import { Controller, Delete, Get, Param } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { InvitationOffer, InvitationView, Ticket } from './bookings.responses';
import { InvitationsService } from './invitations.service';
import { Tickets } from './tickets';

@Controller()
export class InvitationsController {
  constructor(
    private readonly invitations: InvitationsService,
    private readonly tickets: Tickets,
  ) {}

  @Command('bookings/:id/invitations')
  @Creates(InvitationView)
  inviteCompanion(@Me() me: SignedInUser, @IdParam() id: string): Promise<InvitationView> {
    return this.invitations.create(me.id, id);
  }

  @Get('invitations/:token')
  @Returns(InvitationOffer)
  getInvitation(@Me() me: SignedInUser, @Param('token') token: string): Promise<InvitationOffer> {
    return this.invitations.offerTo(me, token);
  }

  @Command('invitations/:token/accept')
  @Returns(Ticket)
  async acceptInvitation(@Me() me: SignedInUser, @Param('token') token: string): Promise<Ticket> {
    const booking = await this.invitations.accept(me.id, token);
    return this.tickets.get(me.id, booking.id);
  }

  @Delete('invitations/:token')
  @ReturnsNothing()
  withdrawInvitation(@Me() me: SignedInUser, @Param('token') token: string): Promise<void> {
    return this.invitations.withdraw(me.id, token);
  }
}
