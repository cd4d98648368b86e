import { type Subject, SUBJECT_KINDS, type SubjectKind } from '@intercity/domain/subject';
import * as Out from './response-fields';

export class SubjectView implements Subject {
  @Out.Choice(SUBJECT_KINDS) kind!: SubjectKind;
  @Out.Id() id!: string;
}
