import type { PublicProfile } from '@intercity/api-client';
import { firstNameOf } from '@intercity/domain/people';
import { formatName } from './format';

/** For use inside a sentence, which a name of four parts would swamp. */
export const formatFirstName = ({ name, isDeleted }: PublicProfile): string =>
  formatName({ name: firstNameOf(name), isDeleted });
