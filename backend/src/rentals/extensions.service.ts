import { toInstant } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { ANSWER_WINDOW } from '@intercity/domain/limits';
import { Refusal } from '@intercity/domain/refusal';
import { assertExtensionFits, daysAddedUntil } from '@intercity/domain/rental-extensions';
import { quoteRental, returnMoment } from '@intercity/domain/rental-terms';
import type { Extension } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { CarCalendar } from '../cars/car-calendar';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { UsersService } from '../users/users.service';
import { DeclinesService } from './declines.service';
import { DisputesService } from './disputes.service';
import { RentalFunds } from './rental-funds';
import { RentalStore } from './rental-store';
import type { Rental } from './rental.entity';
import type { NewExtension } from './rentals.requests';

/** The request that the owner looked at, unless the renter has replaced it since. */
function seenExtension({ extension }: Rental, extensionId: string): Extension {
  if (extension?.id !== extensionId) throw new Refusal('RENTAL_CHANGED');
  return extension;
}

/** More days at the rate that the rental was booked on. */
@Injectable()
export class ExtensionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly calendar: CarCalendar,
    private readonly store: RentalStore,
    private readonly funds: RentalFunds,
    private readonly declines: DeclinesService,
    private readonly disputes: DisputesService,
  ) {}

  request(renterId: string, rentalId: string, { endDate }: NewExtension): Promise<Rental> {
    return this.db.transaction(async () => {
      await this.users.lockActive(renterId);
      return this.store.act(renterId, rentalId, 'extend', async (rental) => {
        const now = this.clock.now();
        const added = daysAddedUntil(rental, endDate);
        assertExtensionFits(rental, added, now);
        await this.calendar.assertFree(rental.carId, added);

        const { amount } = quoteRental(rental.terms, added);
        const id = await this.funds.hold(rental, amount, 'extension');
        const extension = { id, ...added, amount, answerBy: toInstant(later(now, ANSWER_WINDOW)) };
        await this.store.update(rental, { extension }, 'extension_requested');
        await this.store.tell(rental, { owner: 'rental_extension_requested' }, { endDate });
      });
    });
  }

  accept(ownerId: string, rentalId: string, extensionId: string): Promise<Rental> {
    return this.store.act(ownerId, rentalId, 'answer_extension', async (rental) => {
      const extension = seenExtension(rental, extensionId);
      const whole = { startDate: rental.startDate, endDate: extension.endDate };
      const { days, amount } = quoteRental(rental.terms, whole);
      const extended = {
        ...whole,
        days,
        amount,
        returnAt: returnMoment(rental.terms, whole),
        rentHoldIds: [...rental.rentHoldIds, extension.id],
        alertsSent: rental.alertsSent.filter((alert) => alert === 'remind_pickup'),
        extension: null,
      };
      await this.store.update(rental, extended, 'extension_accepted');
      await this.declines.declineAllFor(rental.carId, extension);
      // The car is no longer overdue. A dispute about its handover is another matter.
      if (rental.status === 'active') await this.disputes.close(rental);
      await this.store.tell(
        rental,
        { renter: 'rental_extension_accepted' },
        { returnAt: toInstant(rental.returnAt) },
      );
    });
  }

  decline(ownerId: string, rentalId: string, extensionId: string): Promise<Rental> {
    return this.store.act(ownerId, rentalId, 'answer_extension', (rental) => {
      seenExtension(rental, extensionId);
      return this.declines.dropExtension(rental, 'declined');
    });
  }

  withdraw(renterId: string, rentalId: string): Promise<Rental> {
    return this.store.act(renterId, rentalId, 'withdraw_extension', (rental) =>
      this.declines.dropExtension(rental, 'withdrawn'),
    );
  }
}
