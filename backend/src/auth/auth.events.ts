export class SignedOut {
  constructor(readonly userId: string) {}
}
