import type { Appointment } from '@intercity/api-client';
import { earlier } from '@intercity/domain/durations';
import type { Subject } from '@intercity/domain/subject';
import { DEPARTURE_REMINDER } from '@intercity/domain/trip';
import * as Notifications from 'expo-notifications';
import { useEffect, useEffectEvent } from 'react';
import { useAgenda } from '../api/tracking';
import { useOpenSubject } from '../hooks/useOpenSubject';
import { t } from '../i18n';
import { createAccountStore } from '../storage/accountStore';
import { onSessionEnd } from '../storage/session';

const CHANNEL = 'reminders';

const useAsking = createAccountStore('reminderPermission', { hasAsked: false });
let scheduling: Promise<unknown> = Promise.resolve();

/** Asks only once, and only when there is something to be reminded of. */
async function mayRemind(): Promise<boolean> {
  // Android shows its prompt only to an app that has a channel.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('tracking.reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  if ((await Notifications.getPermissionsAsync()).granted) return true;
  if (useAsking.getState().hasAsked) return false;
  useAsking.setState({ hasAsked: true });
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceAll(appointments: Appointment[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const reminders = appointments
    .map((next) => ({ ...next, date: earlier(new Date(next.at), DEPARTURE_REMINDER) }))
    .filter(({ date }) => date > new Date());
  if (reminders.length === 0 || !(await mayRemind())) return;

  for (const { kind, id, placeId, at, date } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: {
        title: t(`tracking.reminders.${kind}.title`),
        body: t(`tracking.reminders.${kind}.message`, { placeId, at }),
        data: { kind, id },
        sound: true,
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
    });
  }
}

/** One change at a time, or two that overlap would each schedule the same reminder. */
function scheduleReminders(appointments: Appointment[]): Promise<unknown> {
  scheduling = Promise.allSettled([scheduling.then(() => replaceAll(appointments))]);
  return scheduling;
}

/** No vendor wakes a closed app, so the phone itself reminds of departures and pickups. */
export function useReminders(): void {
  const appointments = useAgenda().data?.appointments;
  const tapped = Notifications.useLastNotificationResponse();
  const open = useEffectEvent(useOpenSubject());

  useEffect(() => {
    if (appointments) void scheduleReminders(appointments);
  }, [appointments]);

  useEffect(() => {
    const { kind, id }: Partial<Subject> = tapped?.notification.request.content.data ?? {};
    if (!kind || !id) return;
    Notifications.clearLastNotificationResponse();
    // Passengers are reminded of their booking, so a trip's reminder is always its driver's.
    open({ kind, id }, { role: 'driver' });
  }, [tapped]);
}

onSessionEnd(() => scheduleReminders([]).then(Notifications.dismissAllNotificationsAsync));
