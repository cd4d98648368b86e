export type AccountRoutes = {
  Verification: undefined;
  Notifications: undefined;
};
