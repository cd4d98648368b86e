import { DOCUMENT_TYPES, type DocumentType } from '@intercity/domain/documents';
import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import type { Photo } from '../files/photo-encoding';
import { TakesPhoto, UploadedPhoto } from '../files/photo-upload';
import * as In from '../http/request-fields';
import { Creates } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageLimit, pageWithin, ReturnsPage } from '../paging/paging';
import { DocumentView, toDocumentView } from './verification.responses';
import { VerificationService } from './verification.service';

class DocumentUpload {
  @In.Choice(DOCUMENT_TYPES) type!: DocumentType;
}

class DocumentQuery extends PageLimit {
  @In.Id({ optional: true }) cursor?: string;
}

@Controller('documents')
export class VerificationController {
  constructor(private readonly verification: VerificationService) {}

  @Command()
  @TakesPhoto({ type: { type: 'string', enum: DOCUMENT_TYPES } })
  @Creates(DocumentView)
  async uploadDocument(
    @Me() me: SignedInUser,
    @Body() { type }: DocumentUpload,
    @UploadedPhoto() photo: Photo,
  ): Promise<DocumentView> {
    return toDocumentView(await this.verification.submit(me.id, type, photo));
  }

  @Get()
  @ReturnsPage(DocumentView)
  async listDocuments(
    @Me() me: SignedInUser,
    @Query() query: DocumentQuery,
  ): Promise<Page<DocumentView>> {
    const documents = await this.verification.documentsOf(me.id);
    return pageWithin(documents.map(toDocumentView), query);
  }
}
