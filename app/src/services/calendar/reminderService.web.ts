import { showToast } from '../../components/ui/toast';
import {
  msUntilReminder,
  type ReminderService,
  reminderText,
} from './reminder';

// A longer delay overflows, and its timer fires at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const timers = new Map<string, ReturnType<typeof setTimeout>>();

function stopTimer(sessionId: string): void {
  clearTimeout(timers.get(sessionId));
  timers.delete(sessionId);
}

/** A browser cannot schedule notifications, so the open app shows a toast. */
export const reminderService: ReminderService = {
  schedule(session) {
    stopTimer(session.id);
    const delayMs = msUntilReminder(session);
    if (delayMs <= LONGEST_TIMER_MS) {
      const remind = (): void =>
        showToast(`${session.title} · ${reminderText(session)}`);
      timers.set(session.id, setTimeout(remind, delayMs));
    }
    return Promise.resolve();
  },
  cancel: (sessionId) => Promise.resolve(stopTimer(sessionId)),
  permission: () => Promise.resolve('whileOpen'),
};
