/** Delete the account that it emptied. */
export class ClosingWithdrawalPaid {
  constructor(readonly userId: string) {}
}
