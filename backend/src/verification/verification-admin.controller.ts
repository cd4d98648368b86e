import { type Gender, GENDERS } from '@intercity/domain/people';
import { Body, Controller, Get, Query } from '@nestjs/common';
import { Me, OperatorsOnly } from '../access/access.decorators';
import type { SignedInOperator } from '../access/caller';
import { Rejection } from '../http/rejection.request';
import * as In from '../http/request-fields';
import { IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { type Page, PageQuery, ReturnsPage } from '../paging/paging';
import { Account, toAccount } from '../users/users.responses';
import { DocumentReview } from './document-review';
import { Applicant, DocumentView, toDocumentView } from './verification.responses';
import { VerificationService } from './verification.service';

class DocumentApproval {
  @In.Choice(GENDERS, { optional: true, description: 'Recorded only with a side of the ID.' })
  gender?: Gender;
}

class GenderOnId {
  @In.Choice(GENDERS) gender!: Gender;
}

@OperatorsOnly()
@Controller('admin')
export class VerificationAdminController {
  constructor(
    private readonly review: DocumentReview,
    private readonly verification: VerificationService,
  ) {}

  @Get('verifications')
  @ReturnsPage(Applicant)
  listVerificationQueue(@Query() query: PageQuery): Promise<Page<Applicant>> {
    return this.review.queue(query);
  }

  @Get('users/:id/documents')
  @ReturnsPage(DocumentView)
  async listUserDocuments(@IdParam() id: string): Promise<Page<DocumentView>> {
    const documents = await this.verification.documentsOf(id);
    return { items: documents.map(toDocumentView), nextCursor: null };
  }

  @Command('documents/:id/approve')
  @Returns(DocumentView)
  async approveDocument(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { gender }: DocumentApproval,
  ): Promise<DocumentView> {
    return toDocumentView(await this.review.approve(me.id, id, gender));
  }

  @Command('documents/:id/reject')
  @Returns(DocumentView)
  async rejectDocument(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { reason }: Rejection,
  ): Promise<DocumentView> {
    return toDocumentView(await this.review.reject(me.id, id, reason));
  }

  @Command('documents/:id/revoke')
  @Returns(DocumentView)
  async revokeDocument(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { reason }: Rejection,
  ): Promise<DocumentView> {
    return toDocumentView(await this.review.revoke(me.id, id, reason));
  }

  @Command('users/:id/gender')
  @Returns(Account)
  async recordGender(
    @Me() me: SignedInOperator,
    @IdParam() id: string,
    @Body() { gender }: GenderOnId,
  ): Promise<Account> {
    return toAccount(await this.review.recordGender(me.id, id, gender));
  }
}
