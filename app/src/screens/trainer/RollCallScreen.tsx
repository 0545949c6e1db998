import { LIMITS } from '@gym/core/api/limits';
import { getSession } from '@gym/core/sessions/api';
import {
  getRollCall,
  type RollCallRow,
} from '@gym/core/sessions/attendanceApi';
import { type ReactElement, useState } from 'react';

import { SearchField } from '../../components/form/SearchField';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { CheckRow } from '../../components/ui/CheckRow';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useDebounced } from '../../hooks/useDebounced';
import { formatDateTime, formatTime } from '../../i18n/format';
import { useT } from '../../i18n/useT';
import { useNav, useParams } from '../../navigation/useNav';
import { useCall } from '../../services/api/useCall';
import { usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';
import { PagedRows } from './PagedRows';
import { useMarks } from './rollCall/useMarks';

export function RollCallScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { sessionId } = useParams('RollCall');
  const { studioId, studio } = useStudio();
  const params = { studioId, sessionId };
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const session = useCall(getSession, { params }).data?.session;
  const list = usePagedCall(
    getRollCall,
    { params, query: search ? { search } : {} },
    (page) => page.rows,
    { keepPrevious: true }
  );
  const { isTicked, mark, confirmation } = useMarks(sessionId);
  const neverStarted =
    session?.status === 'ended' && session.startedAt === null;

  function hintOf({ joinedAt, regular }: RollCallRow): string | undefined {
    if (!joinedAt)
      return regular ? t('attendance.rollCall.regular') : undefined;
    return t('attendance.rollCall.joinedAt', {
      time: formatTime(joinedAt, studio.timeZone),
    });
  }

  const footer = neverStarted ? (
    <Column gap="sm">
      <ErrorNotice error={confirmation.error} />
      <Button
        label={t('attendance.rollCall.confirm')}
        busy={confirmation.isPending}
        onPress={() => confirmation.mutate(undefined, { onSuccess: nav.back })}
      />
    </Column>
  ) : (
    <Button label={t('common.done')} onPress={nav.back} />
  );

  return (
    <Screen title={t('attendance.rollCall.title')} footer={footer}>
      {session && (
        <Column gap="xs">
          <Text variant="heading">{session.title}</Text>
          <Text variant="small" color="textSecondary">
            {formatDateTime(session.startsAt, studio.timeZone)}
          </Text>
        </Column>
      )}
      {neverStarted && (
        <Notice tone="info" text={t('attendance.rollCall.neverStarted')} />
      )}
      <SearchField
        label={t('attendance.search')}
        value={typed}
        maxLength={LIMITS.titleChars}
        onChange={setTyped}
      />
      <PagedRows
        list={list}
        empty={{
          icon: 'search',
          title: t('attendance.noMatch'),
          message: t('attendance.noMatchHint'),
        }}
      >
        {(row) => {
          const name = row.displayName ?? t('attendance.unnamed');
          return (
            <CheckRow
              key={row.membershipId}
              label={name}
              hint={hintOf(row)}
              left={<Avatar name={name} />}
              value={isTicked(row)}
              onChange={(present) => mark(row, present)}
            />
          );
        }}
      </PagedRows>
    </Screen>
  );
}
