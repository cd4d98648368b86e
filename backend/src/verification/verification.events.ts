import type { User } from '../users/user.entity';

/** An operator took back an approval. Cancel and refund what this person may no longer do. */
export class StandingLowered {
  constructor(readonly user: User) {}
}
