import { UNUSED_PHOTO_DAYS } from '@intercity/domain/limits';
import { Refusal } from '@intercity/domain/refusal';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { Audit } from '../audit/audit';
import { Clock } from '../clock/clock';
import { newId } from '../database/columns';
import { Database, type Identified } from '../database/database';
import { Deadlines } from '../deadlines/deadlines';
import { FileContents } from './file-contents';
import type { Photo, PhotoSize } from './photo-encoding';
import { IS_UNUSED, StoredFile } from './stored-file.entity';

const URL_PREFIX = '/files/';
const HAS_URL = `'${URL_PREFIX}' || id = ANY($2)`;

const START_USING = `
  UPDATE files SET "usedBy" = array_append(array_remove("usedBy", $3), $3)
  WHERE "ownerId" = $1 AND ${HAS_URL}
    AND CASE WHEN $4::uuid IS NULL THEN "viewerIds" IS NULL ELSE $4 = ANY("viewerIds") END
  RETURNING id`;

const STOP_USING_OTHERS = `
  UPDATE files SET "usedBy" = array_remove("usedBy", $3)
  WHERE "ownerId" = $1 AND $3 = ANY("usedBy") AND NOT ${HAS_URL}
  RETURNING *`;

const urlOf = ({ id }: Identified): string => URL_PREFIX + id;

/** A record that shows photos, and the person whose photos they must be. */
interface Showing extends Identified {
  ownerId: string;
}

/** Other features keep a photo's `fileUrl`, a path on this server, and nothing else about it. */
@Injectable()
export class FilesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly contents: FileContents,
    private readonly audit: Audit,
    deadlines: Deadlines,
  ) {
    deadlines.register({
      name: 'unused photos',
      entity: StoredFile,
      due: `${IS_UNUSED} AND "createdAt" <= $1::timestamptz - interval '${UNUSED_PHOTO_DAYS} days'`,
      enforce: (file) => this.remove(file.ownerId, [urlOf(file)]),
    });
  }

  /** A photo that no record comes to use is removed in time. */
  save(
    ownerId: string,
    photo: Photo,
    viewers: string[] | 'everyone',
    usedBy: string[] = [],
  ): Promise<string> {
    return this.db.transaction(async () => {
      const file = await this.db.insert(StoredFile, {
        id: newId(),
        createdAt: this.clock.now(),
        ownerId,
        viewerIds: viewers === 'everyone' ? null : viewers,
        usedBy,
      });
      await this.contents.add(file.id, photo);
      return urlOf(file);
    });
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
      if (caller.role === 'operator') {
        await this.audit.record(caller.id, 'file.viewed', id, { ownerId });
      } else if (!viewerIds.includes(caller.id)) throw new Refusal('NOT_FOUND');
    }
    return { content: await this.contents.read(id, size), isPublic: !viewerIds };
  }

  /**
   * Makes these the photos of a profile or a listing, refusing outside addresses, documents and
   * other people's photos. One that it no longer shows is removed, unless another record shows it.
   */
  async showOnly(record: Showing, fileUrls: string[], field = 'photoUrls'): Promise<void> {
    await this.use(record, null, fileUrls, field);
    const { id, ownerId } = record;
    const dropped = await this.db.rows<StoredFile>(STOP_USING_OTHERS, [ownerId, fileUrls, id]);
    const unused = dropped.filter(({ usedBy }) => usedBy.length === 0);
    if (unused.length > 0) await this.remove(ownerId, unused.map(urlOf));
  }

  /** Refuses unless the owner uploaded each photo for this viewer, or for everyone if it is null. */
  async use(
    { id, ownerId }: Showing,
    viewerId: string | null,
    fileUrls: string[],
    field: string,
  ): Promise<void> {
    const used = await this.db.rows(START_USING, [ownerId, fileUrls, id, viewerId]);
    if (used.length < new Set(fileUrls).size) throw new Refusal('UNKNOWN_PHOTO').at(field);
  }

  /** Without `fileUrls`, removes every file of that owner. Call it inside a transaction. */
  async remove(ownerId: string, fileUrls?: string[]): Promise<void> {
    const removed = await this.db.rows<Identified>(
      `DELETE FROM files WHERE "ownerId" = $1 AND ($2::text[] IS NULL OR ${HAS_URL}) RETURNING id`,
      [ownerId, fileUrls],
    );
    for (const { id } of removed) await this.contents.followRecord(id);
  }
}
