import * as Notifications from 'expo-notifications';

import { t } from '../../i18n/translate';
import {
  msUntilReminder,
  type ReminderService,
  reminderText,
} from './reminder';

const CHANNEL = 'reminders';

function nameOf(sessionId: string): string {
  return `${CHANNEL}-${sessionId}`;
}

// While the app is in front, the workout's alerts give way to its own cues.
Notifications.setNotificationHandler({
  handleNotification({ request }) {
    const isReminder = request.identifier.startsWith(CHANNEL);
    return Promise.resolve({
      shouldShowBanner: isReminder,
      shouldShowList: isReminder,
      shouldPlaySound: isReminder,
      shouldSetBadge: false,
    });
  },
});

export const reminderService: ReminderService = {
  async schedule(session) {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await Notifications.scheduleNotificationAsync({
      identifier: nameOf(session.id),
      content: {
        title: session.title,
        body: reminderText(session),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Date.now() + msUntilReminder(session),
        channelId: CHANNEL,
      },
    });
  },

  cancel(sessionId) {
    return Notifications.cancelScheduledNotificationAsync(nameOf(sessionId));
  },

  async permission() {
    // Android shows its question only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('calendar.reminders.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
};
