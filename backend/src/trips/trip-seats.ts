import { isAwaitingStart } from '@intercity/domain/trip';
import { seatsLeftAfterEdit } from '@intercity/domain/trip-edits';
import {
  assertSeatsLeft,
  isSoldOut,
  type Part,
  withSeatsChanged,
} from '@intercity/domain/trip-legs';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { History } from '../history/history';
import { Trip } from './trip.entity';

/** Changes the seats of a locked trip, and keeps it `open` or `full` to match. */
@Injectable()
export class TripSeats {
  constructor(
    private readonly db: Database,
    private readonly history: History,
  ) {}

  async take(trip: Trip, part: Part, seats: number): Promise<void> {
    assertSeatsLeft(trip.legSeatsLeft, part, seats);
    await this.save(trip, { legSeatsLeft: withSeatsChanged(trip.legSeatsLeft, part, -seats) });
  }

  giveBack(trip: Trip, part: Part, seats: number): Promise<void> {
    return this.save(trip, { legSeatsLeft: withSeatsChanged(trip.legSeatsLeft, part, seats) });
  }

  resize(trip: Trip, seatsTotal: number, legs: number): Promise<void> {
    return this.save(trip, {
      seatsTotal,
      legSeatsLeft: seatsLeftAfterEdit(trip, seatsTotal, legs),
    });
  }

  private save(trip: Trip, changes: Pick<Trip, 'legSeatsLeft'> & Partial<Trip>): Promise<void> {
    const status = isSoldOut(changes.legSeatsLeft) ? 'full' : 'open';
    return isAwaitingStart(trip.status) && status !== trip.status
      ? this.history.move(Trip, trip, status, changes)
      : this.db.update(Trip, trip, changes);
  }
}
