import type { Session } from '@gym/core/sessions/schemas';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import type { ReminderPermission } from '../../../services/calendar/reminder';
import { reminderService } from '../../../services/calendar/reminderService';
import { useStudio } from '../../../store/account';
import {
  addReminder,
  removeReminder,
  useReminders,
} from '../../../store/reminders';

export function ReminderButton({
  session,
}: {
  session: Session;
}): ReactElement {
  const t = useT();
  const { userId, studio } = useStudio();
  const isSet = useReminders(({ sessions }) =>
    sessions.some(({ id }) => id === session.id)
  );
  const [outcome, setOutcome] = useState<ReminderPermission | 'failed'>();

  async function toggle(): Promise<void> {
    setOutcome(undefined);
    if (isSet) return removeReminder(userId, session.id);
    const permission = await reminderService.permission();
    await addReminder(userId, { ...session, timeZone: studio.timeZone });
    setOutcome(permission);
  }

  return (
    <>
      {outcome === 'denied' && (
        <Notice tone="warning" text={t('calendar.reminders.silent')} />
      )}
      {outcome === 'whileOpen' && (
        <Notice tone="info" text={t('calendar.reminders.whileOpen')} />
      )}
      {outcome === 'failed' && (
        <Notice tone="bad" text={t('calendar.reminders.failed')} />
      )}
      <Button
        label={t(
          isSet ? 'calendar.reminders.remove' : 'calendar.reminders.add'
        )}
        icon={isSet ? 'notifications-off' : 'notifications'}
        variant={isSet ? 'secondary' : 'primary'}
        onPress={() => void toggle().catch(() => setOutcome('failed'))}
      />
    </>
  );
}
