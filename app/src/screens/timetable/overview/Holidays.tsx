import type { Closure } from '@gym/core/sessions/schemas';
import { deleteClosure, listClosures } from '@gym/core/sessions/timetableApi';
import { type ReactElement, useState } from 'react';

import { Column } from '../../../components/layout/Column';
import { Loadable } from '../../../components/layout/Loadable';
import { AddCard } from '../../../components/ui/AddCard';
import { confirm } from '../../../components/ui/confirm';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Heading } from '../../../components/ui/Heading';
import { IconButton } from '../../../components/ui/IconButton';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Text } from '../../../components/ui/Text';
import { formatDay } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useCall } from '../../../services/api/useCall';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { HolidayForm } from './HolidayForm';

function spanOf({ firstDate, lastDate }: Closure): string {
  return firstDate === lastDate
    ? formatDay(firstDate)
    : `${formatDay(firstDate, 'short')} – ${formatDay(lastDate)}`;
}

export function Holidays(): ReactElement {
  const t = useT();
  const { studioId, role } = useStudio();
  const holidays = useCall(listClosures, { params: { studioId } });
  const lifting = useCommand(deleteClosure);
  const [adding, setAdding] = useState(false);
  const isAdmin = role === 'admin';

  async function lift(closure: Closure): Promise<void> {
    const isSure = await confirm({
      title: t('timetable.holidays.lift', { span: spanOf(closure) }),
      message: t('timetable.holidays.liftHint'),
      confirmLabel: t('common.remove'),
    });
    if (isSure) lifting.mutate({ params: { studioId, closureId: closure.id } });
  }

  return (
    <Column>
      <Heading title={t('timetable.holidays.title')} />
      <Loadable
        query={holidays}
        empty={({ closures }) =>
          closures.length === 0 && (
            <Text variant="small" color="textSecondary">
              {t('timetable.holidays.none')}
            </Text>
          )
        }
      >
        {({ closures }) =>
          closures.map((closure) => (
            <LinkRow
              key={closure.id}
              icon="sunny"
              title={spanOf(closure)}
              right={
                isAdmin && (
                  <IconButton
                    icon="trash-outline"
                    label={t('timetable.holidays.lift', {
                      span: spanOf(closure),
                    })}
                    onPress={() => void lift(closure)}
                  />
                )
              }
            />
          ))
        }
      </Loadable>
      <ErrorNotice error={lifting.error} />
      {adding && <HolidayForm onDone={() => setAdding(false)} />}
      {isAdmin && !adding && (
        <AddCard
          label={t('timetable.holidays.add')}
          onPress={() => setAdding(true)}
        />
      )}
    </Column>
  );
}
