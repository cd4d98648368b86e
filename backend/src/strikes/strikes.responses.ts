import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import * as Out from '../http/response-fields';
import { SubjectView } from '../http/subject.response';
import { PageType } from '../paging/paging';
import type { Strike } from './strike.entity';

export class StrikeView {
  @Out.Id() id!: string;
  @Out.Id() userId!: string;
  @Out.Nested(SubjectView) subject!: SubjectView;
  @Out.Flag({ description: 'Someone had been accepted. Only such strikes lead to a pause.' })
  stranded!: boolean;
  @Out.Instant({ nullable: true }) waivedAt!: Instant | null;
  @Out.Instant() createdAt!: Instant;
}

export class StrikeRecord extends PageType(StrikeView) {
  @Out.WholeNumber({ description: 'How many count towards a pause now.' }) counting!: number;
  @Out.Instant({ nullable: true }) pausedUntil!: Instant | null;
}

export function toStrikeView(strike: Strike): StrikeView {
  return {
    id: strike.id,
    userId: strike.userId,
    subject: strike.subject,
    stranded: strike.stranded,
    waivedAt: toInstant(strike.waivedAt),
    createdAt: toInstant(strike.createdAt),
  };
}
