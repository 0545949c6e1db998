import { useEffect } from 'react';

import { useUser } from '../../store/account';
import { syncReminders } from '../../store/reminders';
import { onReconnect } from '../api/connection';
import { onReadsRefreshed } from '../api/queryClient';
import { onForeground } from '../foreground';

// Changes to a timetable come in bursts, and one look after them is enough.
const SETTLE_MS = 1000;

export function useReminderSync(): void {
  const { id: userId } = useUser();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const sync = (): void => void syncReminders(userId).catch(console.warn);
    const syncSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(sync, SETTLE_MS);
    };
    const stops = [
      onReconnect(syncSoon),
      onForeground(syncSoon),
      onReadsRefreshed(syncSoon),
    ];
    sync();
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [userId]);
}
