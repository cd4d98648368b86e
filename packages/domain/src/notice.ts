import type { NoticeType } from './codes';
import type { Details } from './refusal';
import type { Subject } from './subject';

/** Something that a person is told. The app words it in their language. */
export interface Notice {
  type: NoticeType;
  subject: Subject;
  /** Place ids, amounts and times. Never a name or message: a notice outlives its sender. */
  details?: Details;
}
