import { join } from 'node:path';
import { Controller, Get, Req } from '@nestjs/common';
import type { Request } from 'express';
import { Public } from '../access/access.decorators';
import { Settings } from '../config/settings';
import { type PageLanguage, pageLanguage, pageTemplate, ReturnsHtml } from '../http/pages';
import { ACCOUNT_DELETION, DELETE_LINK, type Policy, PRIVACY } from './policy-texts';

const renderPolicy = pageTemplate(join(__dirname, 'policy-page.hbs'));

/** The app stores ask for both pages, outside the app. */
@Public()
@Controller()
export class PolicyPagesController {
  constructor(private readonly settings: Settings) {}

  @Get('privacy')
  @ReturnsHtml()
  getPrivacyPage(@Req() request: Request): string {
    return this.render(PRIVACY, pageLanguage(request));
  }

  @Get('account-deletion')
  @ReturnsHtml()
  getAccountDeletionPage(@Req() request: Request): string {
    return this.render(ACCOUNT_DELETION, pageLanguage(request));
  }

  private render(policy: Record<PageLanguage, Policy>, language: PageLanguage): string {
    const { supportEmail } = this.settings;
    const deleteLink = DELETE_LINK[language];
    return renderPolicy({ ...policy[language], language, deleteLink, supportEmail });
  }
}
