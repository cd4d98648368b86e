import type { AccountRoutes } from '../../navigation/routes/account';
import type { ScreenTable } from '../../navigation/screenTable';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { VerificationScreen } from './VerificationScreen';

export const ACCOUNT_SCREENS: ScreenTable<AccountRoutes> = {
  Verification: { component: VerificationScreen, path: 'verification', accent: 'profile' },
  Notifications: { component: NotificationsScreen, path: 'notifications', accent: 'profile' },
  EditProfile: { component: EditProfileScreen, path: 'profile/edit', accent: 'profile' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'profile/delete', accent: 'profile' },
};
