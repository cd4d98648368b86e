import { MAX_PHOTO_MEGAPIXELS } from '@intercity/domain/limits';
import { Refusal } from '@intercity/domain/refusal';
import sharp from 'sharp';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type Photo = Record<PhotoSize, Buffer>;

const LONGEST_SIDE: Record<PhotoSize, number> = { full: 2000, thumbnail: 640 };
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// Each upload is decoded once, so a cache would only hold memory.
sharp.cache(false);

function refuse(): never {
  throw new Refusal('NOT_A_PHOTO').at('file');
}

function toJpeg(image: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Upright JPEGs without metadata, so that no photo gives away where it was taken. */
export async function encodePhoto(upload: Buffer | undefined): Promise<Photo> {
  if (!upload?.length) refuse();
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuse);
  if (!ACCEPTED_FORMATS.includes(header.format)) refuse();
  if (header.width * header.height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new Refusal('PHOTO_TOO_DETAILED', { max: MAX_PHOTO_MEGAPIXELS }).at('file');
  }
  const full = await toJpeg(upload, 'full').catch(refuse);
  return { full, thumbnail: await toJpeg(full, 'thumbnail') };
}
