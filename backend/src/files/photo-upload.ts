import { HOUR } from '@intercity/domain/durations';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTOS_PER_HOUR } from '@intercity/domain/limits';
import { Refusal } from '@intercity/domain/refusal';
import {
  applyDecorators,
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  UseGuards,
} from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import multer, { MulterError } from 'multer';
import { promisify } from 'node:util';
import type { CallerRequest } from '../access/caller';
import { type RateLimit, RateLimiter } from '../rate-limits/rate-limiter';
import { OpenUploads } from './open-uploads';
import { encodePhoto, type Photo } from './photo-encoding';

interface PhotoRequest extends CallerRequest {
  photo?: Photo;
}

const UPLOADS: RateLimit = { name: 'uploads', max: MAX_PHOTOS_PER_HOUR, per: HOUR };

const parseForm = promisify(
  multer({
    limits: { fileSize: MAX_PHOTO_MEGABYTES * 2 ** 20, files: 1, fields: 8, fieldSize: 1024 },
  }).single('file'),
);

function refuseForm(error: unknown): never {
  throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal('PHOTO_TOO_LARGE', { max: MAX_PHOTO_MEGABYTES }).at('file')
    : new Refusal('MALFORMED_REQUEST');
}

/** A guard, so that a slow upload has arrived and been checked before any transaction opens. */
@Injectable()
class PhotoGuard implements CanActivate {
  constructor(
    private readonly limiter: RateLimiter,
    private readonly openUploads: OpenUploads,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    const request = http.getRequest<PhotoRequest>();
    const senderId = String(request.caller?.id);
    this.openUploads.admit(senderId, http.getResponse());
    await this.limiter.spend(UPLOADS, senderId);
    await parseForm(request, http.getResponse()).catch(refuseForm);
    request.photo = await encodePhoto(request.file?.buffer);
    return true;
  }
}

/** The route takes a multipart `file`. `fields` documents any others, which `@Body` reads. */
export function TakesPhoto(fields: Record<string, object> = {}): MethodDecorator {
  const properties = { file: { type: 'string', format: 'binary' }, ...fields };
  return applyDecorators(
    UseGuards(PhotoGuard),
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { type: 'object', properties, required: Object.keys(properties) } }),
  );
}

export const UploadedPhoto = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<PhotoRequest>().photo,
);
