import { DEFAULT_RUNNING_COSTS, type RunningCosts } from '@intercity/domain/price-guide';
import { Injectable } from '@nestjs/common';
import { Audit } from '../audit/audit';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { PriceGuideRevision } from './price-guide-revision.entity';

@Injectable()
export class PriceGuideService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly audit: Audit,
  ) {}

  async current(): Promise<RunningCosts> {
    const revised = await this.db.row<RunningCosts>(
      `SELECT "fuelPerLitre", "litresPer100Km", "wearPerKm"
       FROM price_guide_revisions ORDER BY id DESC LIMIT 1`,
    );
    return revised ?? DEFAULT_RUNNING_COSTS;
  }

  revise(operatorId: string, costs: RunningCosts): Promise<RunningCosts> {
    return this.db.transaction(async () => {
      await this.db.insert(PriceGuideRevision, {
        ...costs,
        id: newId(),
        createdAt: this.clock.now(),
      });
      await this.audit.record(operatorId, 'price_guide.changed', null, { ...costs });
      return this.current();
    });
  }
}
