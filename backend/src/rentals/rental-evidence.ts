import { Refusal } from '@intercity/domain/refusal';
import { isUnderWay, otherRole, type RentalRole } from '@intercity/domain/rentals';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { FilesService } from '../files/files.service';
import type { Photo } from '../files/photo-encoding';
import { roleIn } from './rental-store';
import { Rental } from './rental.entity';

/** Photos for a record, a claim or a complaint. Only the two parties and operators open them. */
@Injectable()
export class RentalEvidence {
  constructor(
    private readonly db: Database,
    private readonly files: FilesService,
  ) {}

  async save(userId: string, rentalId: string, photo: Photo): Promise<string> {
    const rental = await this.db.get(Rental, rentalId);
    const other = otherRole(roleIn(rental, userId));
    if (!isUnderWay(rental) && !rental.claimBy) {
      throw new Refusal('WRONG_STATUS', { status: rental.status });
    }
    return this.files.save(userId, photo, [userId, rental[`${other}Id`]]);
  }

  /** Keeps the photos with the rental, and refuses any that this side did not upload for it. */
  attach(role: RentalRole, rental: Rental, photoUrls: string[]): Promise<void> {
    const [userId, otherId] = [rental[`${role}Id`], rental[`${otherRole(role)}Id`]];
    return this.files.use({ id: rental.id, ownerId: userId }, otherId, photoUrls, 'photoUrls');
  }
}
