import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { markNotificationsRead, useNotifications } from '../../api/notifications';
import { itemsOf } from '../../api/queries';
import { useIsOnline } from '../../api/socket';
import { DayHeading } from '../../components/DayHeading';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { NotificationCard } from './notifications/NotificationCard';

/** Marks what is shown as read. Returns every id that was unread during this visit. */
function useReadOnSight(unreadIds: string[]): string[] {
  const [newIds, setNewIds] = useState(unreadIds);
  const arrivals = unreadIds.filter((id) => !newIds.includes(id));
  if (arrivals.length > 0) setNewIds([...newIds, ...arrivals]);

  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: (upToId: string) => markNotificationsRead({ body: { upToId } }),
  });
  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (newestUnreadId && isOnline) markRead(newestUnreadId);
  }, [newestUnreadId, isOnline, markRead]);

  return newIds;
}

export const NotificationsScreen = (): ReactNode => {
  const notifications = useNotifications();
  const unread = itemsOf(notifications.data).filter(({ readAt }) => !readAt);
  const newIds = useReadOnSight(unread.map(({ id }) => id));

  return (
    <Screen title={t('account.notifications.title')} scrolls={false}>
      <PagedList
        query={notifications}
        renderItem={(notification, previous) => (
          <Stack gap="sm">
            <DayHeading at={notification.createdAt} previous={previous?.createdAt} />
            <NotificationCard
              notification={notification}
              isNew={newIds.includes(notification.id)}
            />
          </Stack>
        )}
        empty={
          <EmptyState
            title={t('account.notifications.emptyTitle')}
            message={t('account.notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
