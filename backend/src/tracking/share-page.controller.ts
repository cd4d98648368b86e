import { Controller, Get, Header, HttpStatus, Param, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { Public } from '../access/access.decorators';
import { pageLanguage, ReturnsHtml } from '../http/pages';
import { UsersService } from '../users/users.service';
import { Positions } from './positions';
import { ShareLinks } from './share-links';
import { SHARE_PAGE_POLICY, SharePage } from './share-page';

const PAGES = { ar: new SharePage('ar'), en: new SharePage('en') };

@Public()
@Controller()
export class SharePageController {
  constructor(
    private readonly shareLinks: ShareLinks,
    private readonly positions: Positions,
    private readonly users: UsersService,
  ) {}

  @Get('s/:token')
  @ReturnsHtml()
  @Header('Content-Security-Policy', SHARE_PAGE_POLICY)
  @Header('Cache-Control', 'no-store')
  @Header('X-Robots-Tag', 'noindex')
  async showSharedTrip(
    @Param('token') token: string,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const page = PAGES[pageLanguage(request)];
    const maker = await this.shareLinks.follow(token);
    if (typeof maker === 'string') {
      response.status(maker === 'ended' ? HttpStatus.GONE : HttpStatus.NOT_FOUND);
      return page.ofDeadLink(maker);
    }
    const [driver, position] = await Promise.all([
      this.users.publicProfileOf(maker.trip.driverId),
      this.positions.latest(maker.trip),
    ]);
    return page.of({ ...maker, driverName: driver.name, position });
  }
}
