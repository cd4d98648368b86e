import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { Audit } from '../audit/audit';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database, type Identified } from '../database/database';
import { FileStore } from './file-store';
import { type Photo, PHOTO_SIZES, type PhotoSize } from './photo-encoding';
import { StoredFile } from './stored-file.entity';

const URL_PREFIX = '/files/';
const HAS_URL = `'${URL_PREFIX}' || id = ANY($2)`;

const nameOf = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;

/** Other features keep a photo's `fileUrl`, a path on this server, and nothing else about it. */
@Injectable()
export class FilesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly store: FileStore,
    private readonly audit: Audit,
  ) {}

  /** The content is stored first, so a record never points at a missing file. */
  async save(ownerId: string, photo: Photo, viewers: string[] | 'everyone'): Promise<string> {
    const id = newId();
    await Promise.all(PHOTO_SIZES.map((size) => this.store.write(nameOf(id, size), photo[size])));
    this.db.afterRollback(() => this.removeContent([{ id }]));
    const viewerIds = viewers === 'everyone' ? null : viewers;
    await this.db.insert(StoredFile, { id, createdAt: this.clock.now(), ownerId, viewerIds });
    return URL_PREFIX + id;
  }

  /** `identify` is asked only for a private file. */
  async open(
    id: string,
    size: PhotoSize,
    identify: () => Promise<Caller>,
  ): Promise<{ content: Buffer; isPublic: boolean }> {
    const { viewerIds, ownerId } = await this.db.get(StoredFile, id);
    if (viewerIds) {
      const caller = await identify();
      if (caller.role === 'operator')
        await this.audit.record(caller.id, 'file.viewed', id, { ownerId });
      else if (!viewerIds.includes(caller.id)) throw new Refusal('NOT_FOUND');
    }
    return { content: await this.store.read(nameOf(id, size)), isPublic: !viewerIds };
  }

  /** Keeps outside addresses, documents and other people's photos off profiles and listings. */
  assertOwnPublicPhotos(ownerId: string, fileUrls: string[], field: string): Promise<void> {
    return this.assertSharedWith(ownerId, null, fileUrls, field);
  }

  /** Refuses unless the owner uploaded each photo for this viewer, or for everyone if it is null. */
  async assertSharedWith(
    ownerId: string,
    viewerId: string | null,
    fileUrls: string[],
    field: string,
  ): Promise<void> {
    const found = await this.db.rows(
      `SELECT id FROM files WHERE "ownerId" = $1 AND ${HAS_URL}
         AND CASE WHEN $3::uuid IS NULL THEN "viewerIds" IS NULL ELSE $3 = ANY("viewerIds") END`,
      [ownerId, fileUrls, viewerId],
    );
    if (found.length < new Set(fileUrls).size) throw new Refusal('UNKNOWN_PHOTO').at(field);
  }

  /** Without `fileUrls`, removes every file of that owner. */
  async remove(ownerId: string, fileUrls?: string[]): Promise<void> {
    const removed = await this.db.rows<Identified>(
      `DELETE FROM files WHERE "ownerId" = $1 AND ($2::text[] IS NULL OR ${HAS_URL}) RETURNING id`,
      [ownerId, fileUrls],
    );
    this.db.afterCommit(() => this.removeContent(removed));
  }

  private async removeContent(files: Identified[]): Promise<void> {
    const names = files.flatMap(({ id }) => PHOTO_SIZES.map((size) => nameOf(id, size)));
    await Promise.all(names.map((name) => this.store.remove(name)));
  }
}
