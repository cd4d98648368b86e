import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { Injectable } from '@nestjs/common';
import { CarListings } from '../cars/car-listings';
import { Car } from '../cars/car.entity';
import { Database } from '../database/database';
import { FilesService } from '../files/files.service';
import { drawCar } from './car-pictures/car-pictures';
import type { SampleClock } from './sample-clock';
import { drawnPhoto } from './sample-documents';
import type { SampleCar, SampleGarage } from './sample-fleet';
import { SamplePeople } from './sample-people';
import { SampleRentals } from './sample-rentals';

@Injectable()
export class SampleCars {
  constructor(
    private readonly db: Database,
    private readonly files: FilesService,
    private readonly listings: CarListings,
    private readonly people: SamplePeople,
    private readonly rentals: SampleRentals,
  ) {}

  /** Only the first time, so that what people do to a sample car stays done. */
  stock({ owner, cars }: SampleGarage, clock: SampleClock): Promise<void> {
    return this.db.transaction(async () => {
      const { id: ownerId } = await this.people.ensure(owner);
      if (await this.db.manager.existsBy(Car, { ownerId })) return;
      for (const car of cars) await this.list(ownerId, car, clock);
    });
  }

  private async list(ownerId: string, sample: SampleCar, clock: SampleClock): Promise<void> {
    const photos = await Promise.all(drawCar(sample.look).map(drawnPhoto));
    const photoUrls: string[] = [];
    for (const photo of photos) photoUrls.push(await this.files.save(ownerId, photo, 'everyone'));

    const today = cairoDate(clock.now());
    const blockedDates = sample.blockedDaysAhead?.map((days) => addDays(today, days));
    const car = await this.listings.create(ownerId, { ...sample.listing, photoUrls, blockedDates });
    const [cover] = photos;
    if (sample.review && cover) await this.rentals.earnReview(car, cover, sample.review, clock);
  }
}
