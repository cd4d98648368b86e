import type { Piastres } from '@intercity/domain/money';
import {
  FUEL_POUNDS_PER_LITRE,
  LITRES_PER_100_KM,
  type RunningCosts,
  WEAR_POUNDS_PER_KM,
} from '@intercity/domain/price-guide';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { Me, OpenTo, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import * as In from '../http/request-fields';
import * as Out from '../http/response-fields';
import { Returns } from '../http/routes';
import { PriceGuideService } from './price-guide.service';

class PriceGuide implements RunningCosts {
  @Out.Piastres() fuelPerLitre!: Piastres;
  @Out.Decimal() litresPer100Km!: number;
  @Out.Piastres() wearPerKm!: Piastres;
}

class PriceGuideRequest implements RunningCosts {
  @In.Piastres(FUEL_POUNDS_PER_LITRE) fuelPerLitre!: Piastres;
  @In.Decimal(LITRES_PER_100_KM) litresPer100Km!: number;
  @In.Piastres(WEAR_POUNDS_PER_KM) wearPerKm!: Piastres;
}

@Controller()
export class PriceGuideController {
  constructor(private readonly guide: PriceGuideService) {}

  @Get('price-guide')
  @OpenTo(['user', 'operator'])
  @Returns(PriceGuide)
  getPriceGuide(): Promise<PriceGuide> {
    return this.guide.current();
  }

  @Put('admin/price-guide')
  @OperatorsOnly()
  @Returns(PriceGuide)
  updatePriceGuide(
    @Me() operator: SignedInOperator,
    @Body() costs: PriceGuideRequest,
  ): Promise<PriceGuide> {
    return this.guide.revise(operator.id, costs);
  }
}
