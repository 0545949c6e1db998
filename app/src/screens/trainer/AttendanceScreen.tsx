import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { PillSelector } from '../../components/ui/PillSelector';
import { useT } from '../../i18n/useT';
import { AllMembers } from './attendance/AllMembers';
import { CsvExport } from './attendance/CsvExport';
import { InactiveMembers } from './attendance/InactiveMembers';
import { PastSessions } from './attendance/PastSessions';
import { SeriesFills } from './attendance/SeriesFills';

const VIEWS = {
  sessions: PastSessions,
  members: AllMembers,
  series: SeriesFills,
  inactive: InactiveMembers,
  export: CsvExport,
};
type ViewName = keyof typeof VIEWS;

export function AttendanceScreen(): ReactElement {
  const t = useT();
  const [view, setView] = useState<ViewName>('sessions');
  const Shown = VIEWS[view];
  return (
    <Screen title={t('attendance.title')}>
      <PillSelector
        label={t('attendance.title')}
        options={(Object.keys(VIEWS) as ViewName[]).map((value) => ({
          value,
          label: t(`attendance.views.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
      <Shown />
    </Screen>
  );
}
