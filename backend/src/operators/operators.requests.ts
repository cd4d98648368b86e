import { NAME_LENGTH } from '@intercity/domain/limits';
import { PASSWORD_LENGTH } from '@intercity/domain/operators';
import * as In from '../http/request-fields';
import { PageQuery } from '../paging/paging';

const ANY_PASSWORD = { max: PASSWORD_LENGTH.max };

export class OperatorCredentials {
  @In.Email() email!: string;
  @In.Text(ANY_PASSWORD) password!: string;
}

export class NewOperator {
  @In.Text(NAME_LENGTH) name!: string;
  @In.Email() email!: string;
  @In.Text(PASSWORD_LENGTH) password!: string;
}

export class PasswordChange {
  @In.Text(ANY_PASSWORD) currentPassword!: string;
  @In.Text(PASSWORD_LENGTH) newPassword!: string;
}

export class AuditQuery extends PageQuery {
  @In.Id({ optional: true }) operatorId?: string;
  @In.Flag({ optional: true, description: 'Leaves out views of documents.' })
  decisionsOnly: boolean = false;
}
