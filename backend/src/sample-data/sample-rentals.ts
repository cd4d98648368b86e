import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { DAY, earlier } from '@intercity/domain/durations';
import { pickupMoment, quoteRental } from '@intercity/domain/rental-terms';
import type { InspectionStage } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import type { Car } from '../cars/car.entity';
import type { Photo } from '../files/photo-encoding';
import { NotificationsService } from '../notifications/notifications.service';
import { RatingsService } from '../ratings/ratings.service';
import { ClaimsService } from '../rentals/claims.service';
import { HandoversService } from '../rentals/handovers.service';
import { RentalEvidence } from '../rentals/rental-evidence';
import type { Rental } from '../rentals/rental.entity';
import { RequestsService } from '../rentals/requests.service';
import { samplePerson } from './sample-cast';
import type { SampleClock } from './sample-clock';
import type { SampleCar } from './sample-fleet';
import { SamplePeople } from './sample-people';

const RENTER = samplePerson(24, 'عمرو خليل', 'male', 'rider');
const RENTED_DAYS_AGO = 12;
const ODOMETER_KM: Record<InspectionStage, number> = { handover: 48_200, return: 48_370 };

/** A sample car's rating comes from a past rental that was handed over, returned and paid for. */
@Injectable()
export class SampleRentals {
  constructor(
    private readonly people: SamplePeople,
    private readonly requests: RequestsService,
    private readonly evidence: RentalEvidence,
    private readonly handovers: HandoversService,
    private readonly claims: ClaimsService,
    private readonly ratings: RatingsService,
    private readonly notifications: NotificationsService,
  ) {}

  async earnReview(
    car: Car,
    photo: Photo,
    review: SampleCar['review'],
    clock: SampleClock,
  ): Promise<void> {
    const rental = await this.bookInThePast(car, clock);
    const { id: rentalId, ownerId, renterId } = rental;
    await clock.at(rental.pickupAt, () => this.changeHands(rental, 'handover', photo));
    await clock.at(rental.returnAt, async () => {
      await this.changeHands(rental, 'return', photo);
      if (car.deposit > 0) await this.claims.waive(ownerId, rentalId);
      await this.ratings.rate(renterId, { rentalId, stars: 5, ...review });
      await this.ratings.rate(ownerId, { rentalId, stars: 5 });
      for (const userId of [ownerId, renterId]) await this.notifications.markRead(userId);
    });
  }

  private bookInThePast(car: Car, clock: SampleClock): Promise<Rental> {
    const day = addDays(cairoDate(clock.now()), -RENTED_DAYS_AGO);
    const request = { carId: car.id, startDate: day, endDate: day };
    return clock.at(earlier(pickupMoment(car, request), DAY), async () => {
      const renter = await this.people.ensureFunded(RENTER, quoteRental(car, request).total);
      const rental = await this.requests.request(renter.id, request);
      return car.instantBooking ? rental : this.requests.accept(car.ownerId, rental.id);
    });
  }

  private async changeHands(rental: Rental, stage: InspectionStage, photo: Photo): Promise<void> {
    const { id, ownerId, renterId } = rental;
    const { [stage]: inspection } = await this.handovers.record(ownerId, id, {
      stage,
      photoUrls: [await this.evidence.save(ownerId, id, photo)],
      odometer: ODOMETER_KM[stage],
      fuelPercent: 100,
      note: '',
      licenceSeen: true,
    });
    if (inspection) {
      await this.handovers.confirm(renterId, id, {
        inspectionId: inspection.id,
        licenceSeen: true,
      });
    }
  }
}
