export type AccountRoutes = {
  /** `goal` is what the person was trying to do when they were sent here. */
  Verification: { goal?: 'drive' | 'rent' } | undefined;
  Notifications: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
};
