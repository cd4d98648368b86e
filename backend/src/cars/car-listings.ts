import type { CalendarDate, DateRange } from '@intercity/domain/calendar';
import { assertWithinCalendar, calendarWindow } from '@intercity/domain/car-calendar';
import { MAX_CARS_PER_OWNER } from '@intercity/domain/cars';
import { Refusal } from '@intercity/domain/refusal';
import { assertReturnFollowsPickup, DEFAULT_TERMS } from '@intercity/domain/rental-terms';
import { assertModelYear } from '@intercity/domain/vehicle';
import { Injectable } from '@nestjs/common';
import { assertDriverVerified } from '../access/caller';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database } from '../database/database';
import { EventBus } from '../events/event-bus';
import { FilesService } from '../files/files.service';
import { AccountDeleted, AccountSuspended } from '../users/account.events';
import { UsersService } from '../users/users.service';
import { StandingLowered } from '../verification/verification.events';
import { CarCalendar } from './car-calendar';
import { Car } from './car.entity';
import { CarWithdrawn } from './car.events';
import type { CarChanges, NewCar } from './cars.requests';

const OWNED = 'FROM cars WHERE "ownerId" = $1 AND "removedAt" IS NULL';

const NEW_LISTING = {
  ...DEFAULT_TERMS,
  fuelType: null,
  features: [],
  description: null,
  plate: null,
  handoverAddress: null,
  instantBooking: false,
  verifiedOnly: false,
  active: true,
  ratingAvg: 0,
  ratingCount: 0,
  removedAt: null,
} satisfies Partial<Car>;

function withoutRepeats<Given extends CarChanges>(given: Given): Given {
  const { features, photoUrls } = given;
  return {
    ...given,
    ...(features && { features: [...new Set(features)] }),
    ...(photoUrls && { photoUrls: [...new Set(photoUrls)] }),
  };
}

/** Everything that an owner does to a listing. */
@Injectable()
export class CarListings {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly users: UsersService,
    private readonly calendar: CarCalendar,
    private readonly files: FilesService,
  ) {
    events.on(AccountSuspended, ({ userId }) => this.pauseAllOf(userId));
    events.on(StandingLowered, async ({ user }) => {
      if (!user.driverVerified) await this.pauseAllOf(user.id);
    });
    events.on(AccountDeleted, ({ userId }) => this.retireAllOf(userId));
  }

  create(ownerId: string, given: NewCar): Promise<Car> {
    return this.db.transaction(async () => {
      await this.lockOwnerInGoodStanding(ownerId);
      const { count } = await this.db.one<{ count: number }>(`SELECT count(*) ${OWNED}`, [ownerId]);
      if (count >= MAX_CARS_PER_OWNER) {
        throw new Refusal('TOO_MANY_CARS', { max: MAX_CARS_PER_OWNER });
      }

      const { blockedDates, ...details } = withoutRepeats(given);
      const car = { ...NEW_LISTING, ...details, id: newId(), createdAt: this.clock.now(), ownerId };
      this.assertSound(car, blockedDates);
      await this.files.showOnly(car, car.photoUrls);
      await this.db.insert(Car, car);
      if (blockedDates) await this.calendar.blockOnly(car.id, blockedDates);
      return car;
    });
  }

  update(ownerId: string, carId: string, given: CarChanges): Promise<void> {
    const { blockedDates, ...changes } = withoutRepeats(given);
    return this.db.transaction(async () => {
      if (changes.active) await this.lockOwnerInGoodStanding(ownerId);
      const car = await this.lockOwned(ownerId, carId);
      this.assertSound({ ...car, ...changes }, blockedDates);
      await this.db.update(Car, car, changes);
      if (changes.photoUrls) await this.files.showOnly(car, changes.photoUrls);
      if (blockedDates) await this.calendar.blockOnly(carId, blockedDates);
    });
  }

  changeDays(
    ownerId: string,
    carId: string,
    change: 'block' | 'unblock',
    range: DateRange,
  ): Promise<void> {
    return this.db.transaction(async () => {
      await this.lockOwned(ownerId, carId);
      assertWithinCalendar(range, this.clock.now());
      await this.calendar[change](carId, range);
    });
  }

  remove(ownerId: string, carId: string): Promise<void> {
    return this.db.transaction(async () => {
      const car = await this.lockOwned(ownerId, carId);
      if (await this.calendar.isRentedOut(carId)) throw new Refusal('CAR_STILL_RENTED');
      await this.events.publish(new CarWithdrawn(carId));
      await this.retire(car);
    });
  }

  private async pauseAllOf(ownerId: string): Promise<void> {
    await this.db.write('UPDATE cars SET active = false WHERE "ownerId" = $1 AND active', [
      ownerId,
    ]);
  }

  private async retireAllOf(ownerId: string): Promise<void> {
    const cars = await this.db.rows<Car>(`SELECT * ${OWNED} FOR NO KEY UPDATE`, [ownerId]);
    for (const car of cars) await this.retire(car);
  }

  /** Keeps only what a past renter's history needs. */
  private async retire(car: Car): Promise<void> {
    await this.db.update(Car, car, {
      active: false,
      removedAt: this.clock.now(),
      photoUrls: [],
      description: null,
      plate: null,
      handoverAddress: null,
    });
    await this.files.showOnly(car, []);
    await this.calendar.blockOnly(car.id, []);
  }

  /** The lock keeps a car from entering search while its owner is being suspended or deleted. */
  private async lockOwnerInGoodStanding(ownerId: string): Promise<void> {
    assertDriverVerified(await this.users.lockActive(ownerId));
  }

  private async lockOwned(ownerId: string, carId: string): Promise<Car> {
    const car = await this.db.lock(Car, carId);
    if (car.removedAt) throw new Refusal('NOT_FOUND');
    if (car.ownerId !== ownerId) throw new Refusal('FORBIDDEN');
    return car;
  }

  /** The rules that need the clock, or more than one field. */
  private assertSound(car: Car, blockedDates: CalendarDate[] = []): void {
    const now = this.clock.now();
    assertModelYear(car.year, now);
    assertReturnFollowsPickup(car);
    const { startDate, endDate } = calendarWindow(now);
    if (blockedDates.some((date) => date < startDate || date > endDate)) {
      throw new Refusal('BEYOND_CAR_CALENDAR').at('blockedDates');
    }
  }
}
