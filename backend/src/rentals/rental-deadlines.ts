import { toInstant } from '@intercity/domain/cairo-time';
import {
  nextDeadline,
  type RentalAlert,
  type RentalStep,
} from '@intercity/domain/rental-deadlines';
import { Injectable } from '@nestjs/common';
import { Car } from '../cars/car.entity';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { ClaimsService } from './claims.service';
import { DeclinesService } from './declines.service';
import { DisputesService } from './disputes.service';
import { HandoversService } from './handovers.service';
import { type News, RentalStore } from './rental-store';
import { Rental } from './rental.entity';

const NEXT_FOR_CAR = `
  SELECT * FROM rentals WHERE "carId" = $1 AND status = 'confirmed' AND "startDate" > $2
  ORDER BY "startDate" LIMIT 1`;

/** What happens to a rental when nobody acts. */
@Injectable()
export class RentalDeadlines {
  private readonly steps: Record<RentalStep, (rental: Rental) => Promise<void>> = {
    lapse_request: (rental) => this.declines.declineRequest(rental, 'lapsed'),
    lapse_extension: (rental) => this.declines.dropExtension(rental, 'lapsed'),
    remind_pickup: (rental) =>
      this.remind(rental, 'remind_pickup', rental.pickupAt, {
        renter: 'rental_pickup_soon',
        owner: 'rental_pickup_soon',
      }),
    refer_handover: (rental) => this.disputes.refer(rental, 'no_handover'),
    remind_return: (rental) =>
      this.remind(rental, 'remind_return', rental.returnAt, {
        renter: 'rental_return_soon',
        owner: 'rental_return_soon',
      }),
    alert_overdue: (rental) => this.alertOverdue(rental),
    refer_overdue: (rental) => this.disputes.refer(rental, 'overdue', 'renter'),
    confirm_return: (rental) => this.handovers.finish(rental),
    release_deposit: (rental) => this.claims.closeUnclaimed(rental),
    refer_claim: (rental) => this.disputes.refer(rental, 'claim_unanswered', 'renter'),
  };

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly store: RentalStore,
    private readonly declines: DeclinesService,
    private readonly disputes: DisputesService,
    private readonly handovers: HandoversService,
    private readonly claims: ClaimsService,
    deadlines: Deadlines,
  ) {
    deadlines.register<Rental>({
      name: 'rentals',
      entity: Rental,
      due: '"dueAt" <= $1',
      lockFirst: ({ carId }) => db.lock(Car, carId),
      enforce: (rental) => this.catchUp(rental),
    });
  }

  /** After downtime, several steps can be due at once. */
  private async catchUp(rental: Rental): Promise<void> {
    const deadline = nextDeadline(rental, rental.alertsSent);
    if (!deadline || deadline.at > this.clock.now()) return;
    await this.steps[deadline.step](rental);
    await this.catchUp(rental);
  }

  private async remind(rental: Rental, alert: RentalAlert, of: Date, news: News): Promise<void> {
    await this.markSent(rental, alert);
    if (this.clock.now() < of) await this.store.tell(rental, news, { at: toInstant(of) });
  }

  private async alertOverdue(rental: Rental): Promise<void> {
    await this.markSent(rental, 'alert_overdue');
    await this.store.tell(
      rental,
      { renter: 'rental_overdue', owner: 'rental_car_overdue' },
      { returnAt: toInstant(rental.returnAt) },
    );
    const next = await this.db.row<Rental>(NEXT_FOR_CAR, [rental.carId, rental.endDate]);
    if (next) await this.store.tell(next, { renter: 'rental_car_delayed' });
  }

  private markSent(rental: Rental, alert: RentalAlert): Promise<void> {
    return this.store.update(rental, { alertsSent: [...rental.alertsSent, alert] });
  }
}
