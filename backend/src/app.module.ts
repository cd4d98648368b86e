import { type DynamicModule, Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module';
import { AgendaModule } from './agenda/agenda.module';
import { AuthModule } from './auth/auth.module';
import { BookingsModule } from './bookings/bookings.module';
import { CarsModule } from './cars/cars.module';
import { CasesModule } from './cases/cases.module';
import { ChatModule } from './chat/chat.module';
import { DealsModule } from './deals/deals.module';
import { JourneysModule } from './journeys/journeys.module';
import { ModerationModule } from './moderation/moderation.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OperatorsModule } from './operators/operators.module';
import { OverviewModule } from './overview/overview.module';
import { PlacesModule } from './places/places.module';
import { PriceGuideModule } from './price-guide/price-guide.module';
import { RatingsModule } from './ratings/ratings.module';
import { RealtimeModule } from './realtime/realtime.module';
import { RentalsModule } from './rentals/rentals.module';
import { RideAlertsModule } from './ride-alerts/ride-alerts.module';
import { SampleDataModule } from './sample-data/sample-data.module';
import { ServiceRequestsModule } from './service-requests/service-requests.module';
import { StrikesModule } from './strikes/strikes.module';
import { LocalGatewayModule, TopUpsModule } from './top-ups/top-ups.module';
import { TrackingModule } from './tracking/tracking.module';
import { TripSearchModule } from './trip-search/trip-search.module';
import { TripsModule } from './trips/trips.module';
import { UsersModule } from './users/users.module';
import { VehiclesModule } from './vehicles/vehicles.module';
import { VerificationModule } from './verification/verification.module';
import { WalletModule } from './wallet/wallet.module';
import { WithdrawalsModule } from './withdrawals/withdrawals.module';
import { type Environment, PlatformModule } from './platform.module';

@Module({
  imports: [
    PlacesModule,
    RealtimeModule,
    WalletModule,
    UsersModule,
    AuthModule,
    OperatorsModule,
    NotificationsModule,
    DealsModule,
    CasesModule,
    VerificationModule,
    VehiclesModule,
    StrikesModule,
    TopUpsModule,
    WithdrawalsModule,
    PriceGuideModule,
    TripsModule,
    TripSearchModule,
    BookingsModule,
    JourneysModule,
    CarsModule,
    RentalsModule,
    ServiceRequestsModule,
    ChatModule,
    TrackingModule,
    AgendaModule,
    RatingsModule,
    RideAlertsModule,
    ModerationModule,
    OverviewModule,
    AccountDeletionModule,
    SampleDataModule,
  ],
})
export class AppModule {
  static in(environment: Partial<Environment>): DynamicModule {
    const optional = environment.settings?.topUpGateway === 'transfer' ? [] : [LocalGatewayModule];
    return { module: AppModule, imports: [PlatformModule.in(environment), ...optional] };
  }
}
