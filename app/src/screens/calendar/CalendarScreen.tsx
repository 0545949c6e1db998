import type { Session } from '@gym/core/sessions/schemas';
import { addDays, type Day, dayOf, mondayOf } from '@gym/core/time/days';
import { type ReactElement, useState } from 'react';

import { deviceTimeZone } from '../../components/form/timeZones';
import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useT } from '../../i18n/useT';
import { useStudio } from '../../store/account';
import { LiveNowCard } from '../live/LiveNowCard';
import { DayAgenda } from './parts/DayAgenda';
import { SessionSheet } from './parts/SessionSheet';
import { useMinute } from './parts/useMinute';
import { useWeekSessions } from './parts/useWeekSessions';
import { WeekPicker } from './parts/WeekPicker';

export function CalendarScreen(): ReactElement {
  const t = useT();
  const { timeZone } = useStudio().studio;
  const today = dayOf(useMinute(), timeZone);
  const [weeksAhead, setWeeksAhead] = useState(0);
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const [opened, setOpened] = useState<Session | null>(null);

  const monday = addDays(mondayOf(today), 7 * weeksAhead);
  const week = useWeekSessions(monday);
  // Read ahead, so that next week is there without a signal too.
  useWeekSessions(addDays(monday, 7));

  const sessions = week.data?.sessions ?? [];
  const dayOfSession = ({ startsAt }: Session): Day =>
    dayOf(Date.parse(startsAt), timeZone);
  const sessionDays = sessions.map(dayOfSession);
  const busyDays = new Set(sessionDays);
  const days = [...busyDays].filter((day) => !chosenDay || day === chosenDay);
  // In the current week, what is still to come matters most.
  const shownDays = [
    ...days.filter((day) => day >= today),
    ...days.filter((day) => day < today),
  ];

  function showWeek(ahead: number): void {
    setWeeksAhead(ahead);
    setChosenDay(null);
  }

  const nothingPlanned = chosenDay ? (
    <EmptyState
      icon="calendar"
      title={t('calendar.emptyDay')}
      action={{
        label: t('calendar.wholeWeek'),
        onPress: () => setChosenDay(null),
      }}
    />
  ) : (
    <EmptyState
      icon="calendar"
      title={t('calendar.emptyWeek')}
      action={{
        label: t('calendar.nextWeek'),
        onPress: () => showWeek(weeksAhead + 1),
      }}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Calendar')}
      onRefresh={week.refetch}
      action={
        weeksAhead === 0 ? undefined : (
          <IconButton
            icon="today"
            label={t('calendar.thisWeek')}
            onPress={() => showWeek(0)}
          />
        )
      }
    >
      <LiveNowCard />
      <WeekPicker
        monday={monday}
        today={today}
        chosenDay={chosenDay}
        busyDays={busyDays}
        onStep={(weeks) => showWeek(weeksAhead + weeks)}
        onChoose={setChosenDay}
      />
      {timeZone !== deviceTimeZone() && (
        <Text variant="caption" color="textSecondary" center>
          {t('calendar.zone', { zone: timeZone.replaceAll('_', ' ') })}
        </Text>
      )}
      <Loadable query={week} empty={() => days.length === 0 && nothingPlanned}>
        {() =>
          shownDays.map((day) => (
            <DayAgenda
              key={day}
              day={day}
              isToday={day === today}
              sessions={sessions.filter(
                (_, index) => sessionDays[index] === day
              )}
              onOpen={setOpened}
            />
          ))
        }
      </Loadable>
      {opened && (
        <SessionSheet
          session={sessions.find(({ id }) => id === opened.id) ?? opened}
          onClosed={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
