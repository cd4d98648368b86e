import { Module } from '@nestjs/common';
import { DocumentReview } from './document-review';
import { VerificationAdminController } from './verification-admin.controller';
import { VerificationController } from './verification.controller';
import { VerificationService } from './verification.service';

@Module({
  controllers: [VerificationController, VerificationAdminController],
  providers: [VerificationService, DocumentReview],
  exports: [VerificationService],
})
export class VerificationModule {}
