import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { OpenRequests } from './open-requests';
import { ServiceQueries } from './service-queries';
import { NewOffer } from './service-requests.requests';
import { OfferView, ReceivedOffer, SentOffer, toOfferView } from './service-requests.responses';

@Controller()
export class OffersController {
  constructor(
    private readonly openRequests: OpenRequests,
    private readonly queries: ServiceQueries,
  ) {}

  @Command('service-requests/:id/offers')
  @Creates(OfferView)
  async sendOffer(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() terms: NewOffer,
  ): Promise<OfferView> {
    return toOfferView(await this.openRequests.offer(me.id, id, terms));
  }

  @Get('service-requests/:id/offers')
  @ReturnsPage(ReceivedOffer)
  listReceivedOffers(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<ReceivedOffer>> {
    return this.queries.offersReceived(me.id, id, query);
  }

  @Get('me/offers')
  @ReturnsPage(SentOffer)
  listMyOffers(@Me() me: SignedInUser, @Query() query: PageQuery): Promise<Page<SentOffer>> {
    return this.queries.offersSent(me.id, query);
  }

  @Command('offers/:id/accept')
  @Returns(OfferView)
  async acceptOffer(@Me() me: SignedInUser, @IdParam() id: string): Promise<OfferView> {
    return toOfferView(await this.openRequests.acceptOffer(me.id, id));
  }

  @Command('offers/:id/withdraw')
  @Returns(OfferView)
  async withdrawOffer(@Me() me: SignedInUser, @IdParam() id: string): Promise<OfferView> {
    return toOfferView(await this.openRequests.withdrawOffer(me.id, id));
  }
}
