import { joinOpensAt } from '@gym/core/sessions/lifecycle';
import type { Session } from '@gym/core/sessions/schemas';

import { formatTime } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { serverNow } from '../api/serverClock';

export type RemindedSession = Session & { timeZone: string };

/** `whileOpen`: reminders appear only while the app is running. */
export type ReminderPermission = 'granted' | 'denied' | 'whileOpen';

export interface ReminderService {
  /** Replaces the session's earlier reminder. Does nothing without permission. */
  schedule(session: RemindedSession): Promise<void>;
  cancel(sessionId: string): Promise<void>;
  /** Asks the member, if the system still lets us. */
  permission(): Promise<ReminderPermission>;
}

/** A reminder comes when joining opens, so that it can be acted on. */
export function msUntilReminder(session: Session): number {
  return joinOpensAt(Date.parse(session.startsAt)) - serverNow();
}

export function reminderText({ startsAt, timeZone }: RemindedSession): string {
  return t('calendar.reminders.body', { time: formatTime(startsAt, timeZone) });
}
