import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Me, Public } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { bearerToken, Tokens } from '../access/tokens';
import * as In from '../http/request-fields';
import * as Out from '../http/response-fields';
import { Creates, IdParam } from '../http/routes';
import { Command } from '../idempotency/command';
import { FilesService } from './files.service';
import { type Photo, PHOTO_SIZES, type PhotoSize } from './photo-encoding';
import { TakesPhoto, UploadedPhoto } from './photo-upload';

class FileQuery {
  @In.Choice(PHOTO_SIZES, { optional: true }) size: PhotoSize = 'full';
}

export class UploadedFile {
  @Out.Text() fileUrl!: string;
}

@Controller()
export class FilesController {
  constructor(
    private readonly files: FilesService,
    private readonly tokens: Tokens,
  ) {}

  @Command('photos')
  @TakesPhoto()
  @Creates(UploadedFile)
  async uploadPhoto(@Me() me: SignedInUser, @UploadedPhoto() photo: Photo): Promise<UploadedFile> {
    return { fileUrl: await this.files.save(me.id, photo, 'everyone') };
  }

  @Public()
  @Get('files/:id')
  @ApiOkResponse({ description: 'A JPEG. A private one needs a sign-in that may see it.' })
  async getFile(
    @IdParam() id: string,
    @Query() { size }: FileQuery,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const token = bearerToken(request.headers.authorization);
    const { content, isPublic } = await this.files.open(id, size, () =>
      this.tokens.callerOf(token),
    );
    response
      .type('jpeg')
      .set('Cache-Control', isPublic ? 'private, max-age=604800, immutable' : 'no-store')
      .send(content);
  }
}
