import { Injectable } from '@nestjs/common';
import { validate as isId } from 'uuid';
import { Database } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { FileStore } from './file-store';
import { type Photo, PHOTO_SIZES, type PhotoSize } from './photo-encoding';
import { StoredFile } from './stored-file.entity';

const MARKS = 'unsettled';

const nameOf = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;
const markOf = (id: string): string => `${MARKS}/${id}`;

/**
 * Keeps the store in step with the records, though it cannot join their transactions. A file is
 * marked before its record is added or deleted, and settled by what the database holds afterwards.
 * The sweep settles the marks that a rollback or a crash leaves.
 */
@Injectable()
export class FileContents {
  constructor(
    private readonly db: Database,
    private readonly store: FileStore,
    deadlines: Deadlines,
  ) {
    deadlines.onEachSweep('unsettled files', async () => {
      for (const id of (await store.namesIn(MARKS)).filter(isId)) await this.settle(id);
    });
  }

  /** Call it in the transaction that adds the record. */
  async add(id: string, photo: Photo): Promise<void> {
    await this.db.lockName(markOf(id));
    await this.followRecord(id);
    for (const size of PHOTO_SIZES) await this.store.write(nameOf(id, size), photo[size]);
  }

  /** Once the transaction has ended, the content stays only if its record exists. */
  async followRecord(id: string): Promise<void> {
    await this.store.write(markOf(id), Buffer.alloc(0));
    this.db.afterCommit(() => this.settle(id));
  }

  read(id: string, size: PhotoSize): Promise<Buffer> {
    return this.store.read(nameOf(id, size)).catch(async (error: unknown) => {
      // A file that was removed a moment ago is simply not found.
      await this.db.get(StoredFile, id);
      throw error;
    });
  }

  /** The two locks wait for an upload or a removal that is still under way. */
  private settle(id: string): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.lockName(markOf(id));
      if (!(await this.db.exists('SELECT id FROM files WHERE id = $1 FOR KEY SHARE', [id]))) {
        for (const size of PHOTO_SIZES) await this.store.remove(nameOf(id, size));
      }
      await this.store.remove(markOf(id));
    });
  }
}
