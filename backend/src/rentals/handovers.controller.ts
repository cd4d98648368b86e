import { Body, Controller } from '@nestjs/common';
import { EvenIfSuspended, Me } from '../access/access.decorators';
import type { SignedInUser } from '../access/caller';
import { UploadedFile } from '../files/files.controller';
import type { Photo } from '../files/photo-encoding';
import { TakesPhoto, UploadedPhoto } from '../files/photo-upload';
import { Creates, IdParam, Returns } from '../http/routes';
import { Command } from '../idempotency/command';
import { HandoversService } from './handovers.service';
import { RentalEvidence } from './rental-evidence';
import { RentalQueries } from './rental-queries';
import { InspectionConfirmation, InspectionDispute, NewInspection } from './rentals.requests';
import { RentalDetails } from './rentals.responses';

// A car that is out has to come back, whoever was suspended meanwhile.
@EvenIfSuspended()
@Controller('rentals/:id')
export class HandoversController {
  constructor(
    private readonly queries: RentalQueries,
    private readonly evidence: RentalEvidence,
    private readonly handovers: HandoversService,
  ) {}

  @Command('photos')
  @TakesPhoto()
  @Creates(UploadedFile)
  async uploadRentalPhoto(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @UploadedPhoto() photo: Photo,
  ): Promise<UploadedFile> {
    return { fileUrl: await this.evidence.save(me.id, id, photo) };
  }

  @Command('inspection')
  @Returns(RentalDetails)
  recordInspection(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() inspection: NewInspection,
  ): Promise<RentalDetails> {
    return this.queries.after(this.handovers.record(me.id, id, inspection));
  }

  @Command('inspection/confirm')
  @Returns(RentalDetails)
  confirmInspection(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() answer: InspectionConfirmation,
  ): Promise<RentalDetails> {
    return this.queries.after(this.handovers.confirm(me.id, id, answer));
  }

  @Command('inspection/dispute')
  @Returns(RentalDetails)
  disputeInspection(
    @Me() me: SignedInUser,
    @IdParam() id: string,
    @Body() answer: InspectionDispute,
  ): Promise<RentalDetails> {
    return this.queries.after(this.handovers.dispute(me.id, id, answer));
  }
}
