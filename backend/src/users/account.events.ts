// Each feature answers these for its own records, in the publisher's transaction.

/** Cancel and refund what this person has coming up, and take what they offer out of search. */
export class AccountSuspended {
  constructor(readonly userId: string) {}
}

/** Throw a refusal if something of this person's is still active. Change nothing. */
export class AccountDeletionAsked {
  constructor(readonly userId: string) {}
}

/** Remove this person's personal data, and leave other people's history readable. */
export class AccountDeleted {
  constructor(readonly userId: string) {}
}
