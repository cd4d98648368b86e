/** Their average has changed, and their row is still locked. */
export class PersonRated {
  constructor(readonly userId: string) {}
}
