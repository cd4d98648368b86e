import { REASON_LENGTH } from '@intercity/domain/limits';
import * as In from './request-fields';

export class Rejection {
  @In.Text(REASON_LENGTH, {
    description: 'The code of a ready reason, which the app translates, or words shown as typed.',
  })
  reason!: string;
}
