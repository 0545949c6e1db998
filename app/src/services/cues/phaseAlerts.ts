import * as Notifications from 'expo-notifications';

export interface PhaseAlert {
  at: number;
  title: string;
  body: string;
}

export const CAN_ALERT: boolean = true;

const CHANNEL = 'workout';

/** iOS keeps 64 notifications in all, and class reminders need their share. */
const MOST_ALERTS = 24;

let latest: Promise<unknown> = Promise.resolve();

/** Asks the member, if the system still lets us. */
export async function allowPhaseAlerts(channelName: string): Promise<boolean> {
  // Android shows its question only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const held = await Notifications.getPermissionsAsync();
  if (held.granted || !held.canAskAgain) return held.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replace(alerts: PhaseAlert[]): Promise<void> {
  const names = Array.from(
    { length: MOST_ALERTS },
    (_, index) => `${CHANNEL}-${index}`
  );
  await Promise.all(
    names.flatMap((name) => [
      Notifications.cancelScheduledNotificationAsync(name),
      Notifications.dismissNotificationAsync(name),
    ])
  );
  if (alerts.length === 0) return;
  if (!(await Notifications.getPermissionsAsync()).granted) return;

  await Promise.all(
    alerts.slice(0, MOST_ALERTS).map(({ at, title, body }, index) =>
      Notifications.scheduleNotificationAsync({
        identifier: names[index],
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      })
    )
  );
}

/** Replaces the timer's notifications. Calls take turns, so the last one wins. */
export function setPhaseAlerts(alerts: PhaseAlert[]): void {
  latest = latest.then(() => replace(alerts)).catch(console.warn);
}
