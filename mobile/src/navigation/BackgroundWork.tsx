import { useUpcomingBookings } from '../api/bookings';
import { useLiveConnection } from '../api/socket';
import { useReminders } from '../device/reminders';
import { useDriverTracking } from '../location/tracking';
import { useLiveNotices } from '../screens/Account/notifications/useLiveNotices';
import { useChatEvents } from '../screens/Chat/useChatEvents';

/** What runs for as long as someone is signed in, whichever screen is open. */
export const BackgroundWork = (): null => {
  useLiveConnection();
  useLiveNotices();
  useUpcomingBookings();
  useChatEvents();
  useDriverTracking();
  useReminders();
  return null;
};
