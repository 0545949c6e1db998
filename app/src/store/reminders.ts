import { getSession } from '@gym/core/sessions/api';
import { create } from 'zustand';

import { call } from '../services/api/call';
import { isRefusal } from '../services/api/errors';
import {
  msUntilReminder,
  type RemindedSession,
} from '../services/calendar/reminder';
import { reminderService } from '../services/calendar/reminderService';
import { personStorage } from '../services/storage/storage';
import { createTurns } from '../utils/turns';
import { useAccount } from './account';

const KEY = 'reminders';

/** iOS keeps 64 notifications in all, and the workout's alerts need their share. */
const MOST_SCHEDULED = 40;

type Edit = (sessions: RemindedSession[]) => RemindedSession[];

/** A cancelled session stays here, silent, as it may be restored. */
export const useReminders = create<{ sessions: RemindedSession[] }>(() => ({
  sessions: [],
}));

const inTurn = createTurns();

function signedInId(): string | undefined {
  return useAccount.getState().user?.id;
}

async function reschedule(sessions: RemindedSession[]): Promise<void> {
  const known = [...useReminders.getState().sessions, ...sessions];
  useReminders.setState({ sessions });
  const coming = sessions
    .filter((one) => one.status === 'scheduled' && msUntilReminder(one) > 0)
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt))
    .slice(0, MOST_SCHEDULED);
  const silent = new Set(known.map(({ id }) => id));
  for (const { id } of coming) silent.delete(id);
  await Promise.all([...silent].map((id) => reminderService.cancel(id)));
  await Promise.all(coming.map((one) => reminderService.schedule(one)));
}

function editReminders(userId: string, edit: Edit): Promise<void> {
  return inTurn(async () => {
    if (userId !== signedInId()) return;
    await reschedule(
      await personStorage(userId).update<RemindedSession[]>(KEY, (old = []) =>
        edit(old)
      )
    );
  });
}

export function addReminder(
  userId: string,
  session: RemindedSession
): Promise<void> {
  return editReminders(userId, (old) => [
    ...old.filter(({ id }) => id !== session.id),
    session,
  ]);
}

export function removeReminder(
  userId: string,
  sessionId: string
): Promise<void> {
  return editReminders(userId, (old) =>
    old.filter(({ id }) => id !== sessionId)
  );
}

/** Null if there is nothing left to remind of; unchanged if we cannot tell. */
async function reread(
  userId: string,
  kept: RemindedSession
): Promise<RemindedSession | null> {
  const { studioId, id: sessionId } = kept;
  try {
    const { session } = await call(
      getSession,
      { params: { studioId, sessionId } },
      { userId }
    );
    const isPast =
      session.status !== 'scheduled' && msUntilReminder(session) < 0;
    if (isPast) return null;
    const held = useAccount
      .getState()
      .memberships.find((one) => one.studioId === studioId);
    return { ...session, timeZone: held?.studio.timeZone ?? kept.timeZone };
  } catch (error) {
    return isRefusal(error, 'not_found') ? null : kept;
  }
}

/** Schedules what is stored, then follows moves and cancellations in every studio. */
export async function syncReminders(userId: string): Promise<void> {
  await editReminders(userId, (stored) => stored);
  const { sessions } = useReminders.getState();
  if (sessions.length === 0) return;
  const fresh = new Map(
    await Promise.all(
      sessions.map(
        async (kept) => [kept.id, await reread(userId, kept)] as const
      )
    )
  );
  await editReminders(userId, (old) =>
    old.flatMap((kept) =>
      fresh.has(kept.id) ? (fresh.get(kept.id) ?? []) : kept
    )
  );
}

// The next person to use this phone must not get the last one's reminders.
useAccount.subscribe((now, before) => {
  if (now.user?.id !== before.user?.id) {
    inTurn(() => reschedule([])).catch(console.warn);
  }
});
