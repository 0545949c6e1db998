import { listOpenSessions } from '@gym/core/sessions/api';
import { getSessionTasks } from '@gym/core/sessions/timetableApi';
import { SECOND_MS } from '@gym/core/time/days';
import type { ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { Heading } from '../../components/ui/Heading';
import { LinkRow } from '../../components/ui/LinkRow';
import { Text } from '../../components/ui/Text';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { OpenSessionCard } from './console/OpenSessionCard';
import { StartNow } from './console/StartNow';
import { TaskList } from './console/TaskList';

const REFRESH_MS = 15 * SECOND_MS;

export function TrainerConsoleScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId, role } = useStudio();
  const input = { params: { studioId } };
  const open = useCall(listOpenSessions, input, {
    refetchInterval: REFRESH_MS,
  });
  const tasks = useCall(getSessionTasks, input, {
    refetchInterval: REFRESH_MS,
  });

  return (
    <Screen
      title={t('common.tabs.TrainerConsole')}
      onRefresh={() => Promise.all([open.refetch(), tasks.refetch()])}
    >
      <StartNow />
      <Heading title={t('attendance.console.open')} />
      <Loadable
        query={open}
        empty={({ sessions }) =>
          sessions.length === 0 && (
            <Text variant="small" color="textSecondary">
              {t('attendance.console.noneOpen')}
            </Text>
          )
        }
      >
        {({ sessions }) =>
          sessions.map((session) => (
            <OpenSessionCard key={session.id} session={session} />
          ))
        }
      </Loadable>
      <TaskList
        title={t('attendance.console.needRollCall')}
        icon="checkmark-done"
        sessions={tasks.data?.needRollCall}
        onOpen={(sessionId) => nav.go('RollCall', { sessionId })}
      />
      <TaskList
        title={t('attendance.console.needTrainer')}
        icon="person-add"
        sessions={tasks.data?.needTrainer}
        onOpen={(sessionId) => nav.go('SessionEditor', { sessionId })}
      />
      <Heading title={t('attendance.console.manage')} />
      <Column gap="sm">
        <LinkRow
          icon="add-circle"
          title={t('attendance.console.schedule')}
          onPress={() => nav.go('SessionEditor', {})}
        />
        <LinkRow
          icon="calendar"
          title={t('attendance.console.timetable')}
          onPress={() => nav.go('Timetable')}
        />
        <LinkRow
          icon="checkmark-done"
          title={t('attendance.title')}
          onPress={() => nav.go('Attendance')}
        />
        <LinkRow
          icon="ticket"
          title={t('shopAdmin.desk.title')}
          onPress={() => nav.go('Desk')}
        />
        {role === 'admin' && (
          <LinkRow
            icon="settings"
            title={t('common.studioAdmin')}
            onPress={() => nav.go('StudioAdmin')}
          />
        )}
      </Column>
    </Screen>
  );
}
