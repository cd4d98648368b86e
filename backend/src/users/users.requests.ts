import { NAME_LENGTH } from '@intercity/domain/limits';
import * as In from '../http/request-fields';

export class ProfileChanges {
  @In.Text(NAME_LENGTH, { omittable: true }) name?: string;
  @In.Email({ clearable: true }) email?: string | null;
  @In.FileUrl({ clearable: true }) photoUrl?: string | null;
}
