import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { FilesService } from '../files/files.service';

const UNUSED = `
  SELECT unnest($2::text[]) AS url
  EXCEPT SELECT unnest("photoUrls") FROM cars WHERE "ownerId" = $1
  EXCEPT SELECT "photoUrl" FROM users WHERE id = $1`;

@Injectable()
export class CarPhotos {
  constructor(
    private readonly db: Database,
    private readonly files: FilesService,
  ) {}

  assertOwn(ownerId: string, photoUrls: string[]): Promise<void> {
    return this.files.assertOwnPublicPhotos(ownerId, photoUrls, 'photoUrls');
  }

  /** A photo taken off a listing stops being public, unless its owner shows it elsewhere. */
  async removeUnused(ownerId: string, photoUrls: string[]): Promise<void> {
    const unused = await this.db.rows<{ url: string }>(UNUSED, [ownerId, photoUrls]);
    const urls = unused.map(({ url }) => url);
    if (urls.length > 0) await this.files.remove(ownerId, urls);
  }
}
