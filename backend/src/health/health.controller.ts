import { Refusal } from '@intercity/domain/refusal';
import { Controller, Get } from '@nestjs/common';
import { Public } from '../access/access.decorators';
import { Database } from '../database/database';
import * as Out from '../http/response-fields';
import { Returns } from '../http/routes';

class Health {
  @Out.Choice(['ok']) status!: 'ok';
}

@Public()
@Controller('health')
export class HealthController {
  constructor(private readonly db: Database) {}

  @Get('live')
  @Returns(Health)
  checkLive(): Health {
    return { status: 'ok' };
  }

  @Get('ready')
  @Returns(Health)
  async checkReady(): Promise<Health> {
    await this.db.rows('SELECT 1').catch(() => {
      throw new Refusal('TEMPORARILY_UNAVAILABLE');
    });
    return { status: 'ok' };
  }
}
