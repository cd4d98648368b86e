export type WalletRoutes = {
  /** `needed` is the balance, in piastres, that a waiting payment calls for. */
  TopUp: { needed?: string } | undefined;
  TopUpReceipt: { topUpId: string };
  Withdraw: undefined;
  Withdrawal: { withdrawalId: string };
};
