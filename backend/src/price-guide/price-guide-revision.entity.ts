import type { Piastres } from '@intercity/domain/money';
import type { RunningCosts } from '@intercity/domain/price-guide';
import { Column, Entity } from 'typeorm';
import { PiastresColumn, StoredRecord } from '../database/columns';

/** The newest row is in force. With none, the defaults are. */
@Entity('price_guide_revisions')
export class PriceGuideRevision extends StoredRecord implements RunningCosts {
  @PiastresColumn() fuelPerLitre!: Piastres;
  @Column('float') litresPer100Km!: number;
  @PiastresColumn() wearPerKm!: Piastres;
}
