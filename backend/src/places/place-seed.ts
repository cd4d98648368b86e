import { PLACES } from '@intercity/domain/places';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database';
import { StoredPlace } from './place.entity';

/** Keeps the table in step with the list that the app carries for offline use. */
@Injectable()
export class PlaceSeed implements OnModuleInit {
  constructor(private readonly db: Database) {}

  async onModuleInit(): Promise<void> {
    await this.db.manager.upsert(StoredPlace, [...PLACES], {
      conflictPaths: ['id'],
      skipUpdateIfNoValuesChanged: true,
    });
  }
}
