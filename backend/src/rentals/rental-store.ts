import type { RENTALS_NOTICES } from '@intercity/domain/codes/rentals';
import { type Details, Refusal } from '@intercity/domain/refusal';
import { assertMayDo, type RentalAction } from '@intercity/domain/rental-actions';
import { nextDeadline } from '@intercity/domain/rental-deadlines';
import { earningOf } from '@intercity/domain/rental-money';
import {
  isUnderWay,
  RENTAL_ROLES,
  type RentalEvent,
  type RentalRole,
  type RentalStatus,
} from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { CarCalendar } from '../cars/car-calendar';
import { Car } from '../cars/car.entity';
import { Clock } from '../clock/clock';
import { Database, type Identified } from '../database/database';
import { History } from '../history/history';
import { PushSender } from '../notifications/push-sender';
import { Realtime } from '../realtime/realtime';
import { Rental } from './rental.entity';

type Derived = Pick<Rental, 'dueAt' | 'earning'>;
export type RentalFacts = Omit<Rental, keyof Derived>;
type Changes = Partial<Omit<RentalFacts, 'status'>>;

/** What each side is told. */
export type News = Partial<Record<RentalRole, (typeof RENTALS_NOTICES)[number]>>;

const derivedFrom = (rental: RentalFacts): Derived => ({
  dueAt: nextDeadline(rental, rental.alertsSent)?.at ?? null,
  earning: earningOf(rental),
});

export const subjectOf = ({ id }: Identified): { kind: 'rental'; id: string } => ({
  kind: 'rental',
  id,
});

/** To anyone but its two parties, a rental does not exist. */
export function roleIn(rental: Rental, userId: string): RentalRole {
  const role = RENTAL_ROLES.find((candidate) => rental[`${candidate}Id`] === userId);
  if (!role) throw new Refusal('NOT_FOUND');
  return role;
}

/** Every change to a rental goes through here, which keeps its deadline and calendar in step. */
@Injectable()
export class RentalStore {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly history: History,
    private readonly calendar: CarCalendar,
    private readonly push: PushSender,
    private readonly realtime: Realtime,
  ) {}

  /** Runs `work` in a transaction, with the car and then the rental locked. */
  locked(rentalId: string, work: (rental: Rental, car: Car) => Promise<void>): Promise<Rental> {
    return this.db.transaction(async () => {
      const car = await this.db.one<Car>(
        `SELECT * FROM cars WHERE id = (SELECT "carId" FROM rentals WHERE id = $1) FOR NO KEY UPDATE`,
        [rentalId],
      );
      const rental = await this.db.lock(Rental, rentalId);
      await work(rental, car);
      return rental;
    });
  }

  /** As `locked`, once the rules allow this person this action now. */
  act(
    userId: string,
    rentalId: string,
    action: RentalAction,
    work: (rental: Rental, role: RentalRole, car: Car) => Promise<void>,
  ): Promise<Rental> {
    return this.locked(rentalId, (rental, car) => {
      const role = roleIn(rental, userId);
      assertMayDo(action, { rental, role, now: this.clock.now() });
      return work(rental, role, car);
    });
  }

  async add(facts: RentalFacts): Promise<Rental> {
    const rental = await this.db.insert(Rental, { ...facts, ...derivedFrom(facts) });
    await this.history.record(rental.id, rental.status);
    await this.markCalendar(rental);
    return rental;
  }

  async move(rental: Rental, status: RentalStatus, changes: Changes = {}): Promise<void> {
    const derived = derivedFrom({ ...rental, ...changes, status });
    await this.history.move(Rental, rental, status, { ...changes, ...derived });
    await this.markCalendar(rental);
  }

  async update(rental: Rental, changes: Changes, event?: RentalEvent): Promise<void> {
    const { extension, carId } = rental;
    await this.db.update(Rental, rental, { ...changes, ...derivedFrom({ ...rental, ...changes }) });
    if (event) await this.history.record(rental.id, event);

    if (extension && !rental.extension) await this.calendar.free(extension.id);
    if (changes.extension) {
      await this.calendar.reserve({ ...changes.extension, carId, state: 'requested' });
    }
    if (changes.endDate) await this.markCalendar(rental);
  }

  /** A side with no notice still has its screen brought up to date. */
  async tell(rental: Rental, news: News, details: Details = {}): Promise<void> {
    const notice = {
      subject: subjectOf(rental),
      details: { dates: `${rental.startDate}/${rental.endDate}`, ...details },
    };
    for (const role of RENTAL_ROLES) {
      const [userId, type] = [rental[`${role}Id`], news[role]];
      if (type) await this.push.deliver(userId, { ...notice, type });
      else this.realtime.refresh([userId]);
    }
  }

  private markCalendar(rental: Rental): Promise<void> {
    if (rental.endedAt) return this.calendar.free(rental.id);
    return this.calendar.reserve({ ...rental, state: isUnderWay(rental) ? 'rented' : 'requested' });
  }
}
