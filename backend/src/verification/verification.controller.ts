import { DOCUMENT_TYPES, type DocumentType } from '@intercity/domain/documents';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import type { Photo } from '../files/photo-encoding';
import { TakesPhoto, UploadedPhoto } from '../files/photo-upload';
import * as In from '../http/request-fields';
import { Creates } from '../http/routes';
import { type Page, ReturnsPage } from '../paging/paging';
import { DocumentView, toDocumentPage, toDocumentView } from './verification.responses';
import { VerificationService } from './verification.service';

class DocumentUpload {
  @In.Choice(DOCUMENT_TYPES) type!: DocumentType;
}

@Controller('documents')
export class VerificationController {
  constructor(private readonly verification: VerificationService) {}

  @Post()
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
  async listDocuments(@Me() me: SignedInUser): Promise<Page<DocumentView>> {
    return toDocumentPage(await this.verification.documentsOf(me.id));
  }
}
