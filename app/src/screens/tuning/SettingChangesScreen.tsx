import { listSettingChanges } from '@gym/core/tuning/api';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { LoadMore } from '../../components/layout/LoadMore';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { formatDateTime, formatNumber } from '../../i18n/format';
import { useT } from '../../i18n/useT';
import { usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';

export function SettingChangesScreen(): ReactElement {
  const t = useT();
  const { studioId, studio } = useStudio();
  const list = usePagedCall(
    listSettingChanges,
    { params: { studioId }, query: {} },
    (page) => page.changes
  );
  const valueText = (value: number | null): string =>
    value === null ? t('tuning.noLimit') : formatNumber(value);
  return (
    <Screen title={t('tuning.changes')} onRefresh={list.refetch}>
      <Loadable
        query={list}
        empty={(changes) =>
          changes.length === 0 && (
            <EmptyState icon="time" title={t('tuning.noChanges')} />
          )
        }
      >
        {(changes) => (
          <>
            {changes.map(({ id, setting, before, after, changedBy, at }) => (
              <Card key={id}>
                <Text variant="strong">{t(`tuning.labels.${setting}`)}</Text>
                <Text>{`${valueText(before)} → ${valueText(after)}`}</Text>
                <Text variant="caption" color="textSecondary">
                  {`${changedBy ?? t('tuning.nameless')} · ${formatDateTime(at, studio.timeZone)}`}
                </Text>
              </Card>
            ))}
            <LoadMore list={list} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
