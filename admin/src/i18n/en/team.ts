export const team = {
  add: 'Add an operator',
  name: 'Name',
  active: 'Active',
  disabled: 'Disabled',
  disable: 'Disable',
  enable: 'Enable',
  passwordHint: 'At least {{min}} characters.',
  changePassword: 'Change my password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordChanged: 'Password changed. You are signed out everywhere else.',
} as const;
