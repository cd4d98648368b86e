import { Body, Controller, Get, Query } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import { assertDriverVerified, type SignedInUser } from '../access/caller';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { OpenRequests } from './open-requests';
import { ServiceJobs } from './service-jobs';
import { ServiceQueries } from './service-queries';
import { NewServiceRequest, ServiceCancellation } from './service-requests.requests';
import { ServiceRequestDetails, ServiceRequestView } from './service-requests.responses';

@Controller()
export class ServiceRequestsController {
  constructor(
    private readonly openRequests: OpenRequests,
    private readonly jobs: ServiceJobs,
    private readonly queries: ServiceQueries,
  ) {}

  @Command('service-requests')
  @Creates(ServiceRequestDetails)
  async createServiceRequest(
    @Me() me: SignedInUser,
    @Body() asked: NewServiceRequest,
  ): Promise<ServiceRequestDetails> {
    const { id } = await this.openRequests.create(me.id, asked);
    return this.queries.details(me, id);
  }

  @Get('service-requests')
  @ReturnsPage(ServiceRequestView)
  listOpenServiceRequests(
    @Me() me: SignedInUser,
    @Query() query: PageQuery,
  ): Promise<Page<ServiceRequestView>> {
    assertDriverVerified(me);
    return this.queries.openTo(me.id, query);
  }

  @Get('me/service-requests')
  @ReturnsPage(ServiceRequestView)
  listMyServiceRequests(
    @Me() me: SignedInUser,
    @Query() query: PageQuery,
  ): Promise<Page<ServiceRequestView>> {
    return this.queries.madeBy(me.id, query);
  }

  @Get('service-requests/:id')
  @Returns(ServiceRequestDetails)
  getServiceRequest(@Me() me: SignedInUser, @IdParam() id: string): Promise<ServiceRequestDetails> {
    return this.queries.details(me, id);
  }

  @Command('service-requests/:id/deliver')
  @Returns(ServiceRequestDetails)
  async markJobDelivered(
    @Me() me: SignedInUser,
    @IdParam() id: string,
  ): Promise<ServiceRequestDetails> {
    await this.jobs.markDelivered(me.id, id);
    return this.queries.details(me, id);
  }

  @Command('service-requests/:id/complete')
  @EvenIfSuspended()
  @Returns(ServiceRequestDetails)
  async completeServiceRequest(
    @Me() me: SignedInUser,
    @IdParam() id: string,
  ): Promise<ServiceRequestDetails> {
    await this.jobs.complete(me.id, id);
    return this.queries.details(me, id);
  }

  @Command('service-requests/:id/cancel')
  @Returns(ServiceRequestDetails)
  async cancelServiceRequest(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() { expectedRefund }: ServiceCancellation,
  ): Promise<ServiceRequestDetails> {
    await this.jobs.cancel(me.id, id, expectedRefund);
    return this.queries.details(me, id);
  }
}
