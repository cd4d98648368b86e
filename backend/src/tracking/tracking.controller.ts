import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { PublicAddress } from '../http/public-address';
import { Creates, IdParam, Returns, ReturnsNothing } from '../http/routes';
import { Command } from '../idempotency/command';
import { WithoutDailyLimit } from '../rate-limits/daily-limit';
import { Positions } from './positions';
import { ShareLinks } from './share-links';
import { Coordinates, SosAlert } from './tracking.requests';
import { CarPosition, LiveTrip, ShareLinkView } from './tracking.responses';
import { TrackingService } from './tracking.service';

/** A suspension takes nothing away that keeps the people in a car safe. */
@EvenIfSuspended()
@Controller()
export class TrackingController {
  constructor(
    private readonly tracking: TrackingService,
    private readonly positions: Positions,
    private readonly shareLinks: ShareLinks,
  ) {}

  @Get('trips/:id/live')
  @Returns(LiveTrip)
  getLiveTrip(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @PublicAddress() address: string,
  ): Promise<LiveTrip> {
    return this.tracking.liveTrip(me.id, id, address);
  }

  @Put('trips/:id/position')
  @Returns(CarPosition)
  reportPosition(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() point: Coordinates,
  ): Promise<CarPosition> {
    return this.positions.record(me.id, id, point);
  }

  @Command('trips/:id/sos')
  @WithoutDailyLimit()
  @ReturnsNothing()
  raiseSos(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() { position }: SosAlert,
  ): Promise<void> {
    return this.tracking.raiseSos(me.id, id, position);
  }

  @Command('trips/:id/share-links')
  @Creates(ShareLinkView)
  createShareLink(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @PublicAddress() address: string,
  ): Promise<ShareLinkView> {
    return this.shareLinks.create(me.id, id, address);
  }

  @Delete('share-links/:id')
  @ReturnsNothing()
  revokeShareLink(@Me() me: SignedInUser, @IdParam() id: string): Promise<void> {
    return this.shareLinks.revoke(me.id, id);
  }
}
