import { Module } from '@nestjs/common';
import { CarsModule } from '../cars/cars.module';
import { CasesModule } from '../cases/cases.module';
import { StrikesModule } from '../strikes/strikes.module';
import { CancellationsService } from './cancellations.service';
import { ClaimsController } from './claims.controller';
import { ClaimsService } from './claims.service';
import { DeclinesService } from './declines.service';
import { DisputesService } from './disputes.service';
import { ExtensionsController } from './extensions.controller';
import { ExtensionsService } from './extensions.service';
import { HandoversController } from './handovers.controller';
import { HandoversService } from './handovers.service';
import { RentalAccounts } from './rental-accounts';
import { RentalDeadlines } from './rental-deadlines';
import { RentalDeals } from './rental-deals';
import { RentalEvidence } from './rental-evidence';
import { RentalFunds } from './rental-funds';
import { RentalStore } from './rental-store';
import { RentalQueries } from './rental-queries';
import { RentalsAdminController } from './rentals-admin.controller';
import { RentalsController } from './rentals.controller';
import { RequestsService } from './requests.service';
import { RulingsService } from './rulings.service';

@Module({
  imports: [CarsModule, CasesModule, StrikesModule],
  controllers: [
    RentalsController,
    HandoversController,
    ExtensionsController,
    ClaimsController,
    RentalsAdminController,
  ],
  providers: [
    RentalStore,
    RentalFunds,
    RentalEvidence,
    RentalQueries,
    DeclinesService,
    DisputesService,
    RequestsService,
    CancellationsService,
    HandoversService,
    ExtensionsService,
    ClaimsService,
    RulingsService,
    RentalDeadlines,
    RentalDeals,
    RentalAccounts,
  ],
  exports: [RequestsService, RentalEvidence, HandoversService, ClaimsService],
})
export class RentalsModule {}
