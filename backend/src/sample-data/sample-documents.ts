import type { DocumentType } from '@intercity/domain/documents';
import sharp from 'sharp';
import { encodePhoto, type Photo } from '../files/photo-encoding';

const FACE = `<circle cx="320" cy="170" r="80" fill="#94A3B8"/>
  <path d="M170 400a150 135 0 0 1 300 0z" fill="#94A3B8"/>`;
const CARD = `<rect x="30" y="30" width="580" height="340" rx="24" fill="#F8FAFC"/>
  <g transform="translate(-20 70) scale(.55)">${FACE}</g>
  <path d="M300 130h250M300 185h180M300 240h220M300 295h120" stroke="#94A3B8" stroke-width="20"/>`;

/** An SVG drawing, stored as an upload would be. */
export async function drawnPhoto(svg: string): Promise<Photo> {
  return encodePhoto(await sharp(Buffer.from(svg)).png().toBuffer());
}

const photos = new Map<string, Promise<Photo>>();

/** Plainly a drawing, so that nobody takes it for a real document. */
export function documentPhoto(type: DocumentType): Promise<Photo> {
  const shapes = type === 'selfie' ? FACE : CARD;
  const photo =
    photos.get(shapes) ??
    drawnPhoto(`<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400">
      <rect width="640" height="400" fill="#CBD5E1"/>${shapes}</svg>`);
  photos.set(shapes, photo);
  return photo;
}
