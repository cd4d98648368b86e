import { Controller, Get } from '@nestjs/common';
import { Public } from '../access/access.decorators';
import { Settings } from '../config/settings';
import * as Out from '../http/response-fields';
import { Returns } from '../http/routes';

class SupportContact {
  @Out.Text({ nullable: true, description: 'Always set in production.' }) email!: string | null;
}

@Public()
@Controller('support')
export class SupportController {
  constructor(private readonly settings: Settings) {}

  @Get()
  @Returns(SupportContact)
  getSupport(): SupportContact {
    return { email: this.settings.supportEmail ?? null };
  }
}
