import { toInstant } from '@intercity/domain/cairo-time';
import { earliest, later } from '@intercity/domain/durations';
import { ANSWER_WINDOW } from '@intercity/domain/limits';
import { piastres } from '@intercity/domain/money';
import {
  assertMayRent,
  assertRentalPeriod,
  booksInstantly,
  pickupMoment,
  quoteRental,
  returnMoment,
  termsOf,
} from '@intercity/domain/rental-terms';
import { assertDepositShown, assertPriceShown } from '@intercity/domain/shown-amount';
import { Injectable } from '@nestjs/common';
import { CarCalendar } from '../cars/car-calendar';
import { Car } from '../cars/car.entity';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { UsersService } from '../users/users.service';
import { DeclinesService } from './declines.service';
import { RentalFunds } from './rental-funds';
import { type RentalFacts, RentalStore } from './rental-store';
import type { Rental, RentedCar } from './rental.entity';
import { RentalQueries } from './rental-queries';
import type { NewRental } from './rentals.requests';

const JUST_REQUESTED = {
  status: 'requested',
  ending: null,
  paid: piastres(0),
  extension: null,
  handover: null,
  return: null,
  licenceSeen: false,
  claim: null,
  disputes: [],
  complaints: [],
  resolution: null,
  confirmedAt: null,
  endedAt: null,
  claimBy: null,
  alertsSent: [],
} satisfies Partial<RentalFacts>;

function frozen({ model, year, cityPlaceId, plate, handoverAddress }: Car): RentedCar {
  return { model, year, cityPlaceId, plate, handoverAddress };
}

/** From asking for a car to the owner's answer. */
@Injectable()
export class RequestsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly calendar: CarCalendar,
    private readonly store: RentalStore,
    private readonly queries: RentalQueries,
    private readonly funds: RentalFunds,
    private readonly declines: DeclinesService,
  ) {}

  request(renterId: string, request: NewRental): Promise<Rental> {
    return this.db.transaction(async () => {
      const renter = await this.users.lockActive(renterId);
      const car = await this.db.lock(Car, request.carId);
      assertMayRent(car, renter);
      assertRentalPeriod(car, request, this.clock.now());
      await this.calendar.assertFree(car.id, request);
      const { amount, deposit } = quoteRental(car, request);
      assertPriceShown(request.expectedAmount, amount);
      assertDepositShown(request.expectedDeposit, deposit);

      // Only the owner can tell whether an overdue car will be back in time.
      const isInstant = booksInstantly(car, renter) && !(await this.queries.isCarOverdue(car.id));
      if (isInstant) await this.declines.declineAllFor(car.id, request, [renterId]);
      const rental = await this.open(car, renterId, request);
      if (isInstant) await this.confirm(rental, car);
      await this.store.tell(
        rental,
        { owner: isInstant ? 'rental_booked' : 'rental_requested' },
        { answerBy: toInstant(rental.answerBy) },
      );
      return rental;
    });
  }

  accept(ownerId: string, rentalId: string): Promise<Rental> {
    return this.store.act(ownerId, rentalId, 'answer_request', async (rental, _role, car) => {
      await this.confirm(rental, car);
      await this.declines.declineAllFor(car.id, rental);
      await this.store.tell(rental, { renter: 'rental_confirmed' });
    });
  }

  decline(ownerId: string, rentalId: string): Promise<Rental> {
    return this.store.act(ownerId, rentalId, 'answer_request', (rental) =>
      this.declines.declineRequest(rental, 'owner_declined'),
    );
  }

  private async open(car: Car, renterId: string, range: NewRental): Promise<Rental> {
    const createdAt = this.clock.now();
    const { days, amount, deposit } = quoteRental(car, range);
    const pickupAt = pickupMoment(car, range);
    const identity = { id: newId(), renterId };
    return this.store.add({
      ...JUST_REQUESTED,
      ...identity,
      createdAt,
      carId: car.id,
      ownerId: car.ownerId,
      car: frozen(car),
      terms: termsOf(car),
      startDate: range.startDate,
      endDate: range.endDate,
      days,
      amount,
      pickupAt,
      returnAt: returnMoment(car, range),
      answerBy: earliest(later(createdAt, ANSWER_WINDOW), pickupAt),
      rentHoldIds: [await this.funds.hold(identity, amount, 'rental')],
      depositHoldId: deposit > 0 ? await this.funds.hold(identity, deposit, 'deposit') : null,
    });
  }

  /** An owner may have filled in the plate or address since the request. */
  private confirm(rental: Rental, { plate, handoverAddress }: Car): Promise<void> {
    return this.store.move(rental, 'confirmed', {
      confirmedAt: this.clock.now(),
      car: { ...rental.car, plate, handoverAddress },
    });
  }
}
