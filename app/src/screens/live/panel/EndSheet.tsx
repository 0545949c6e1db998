import { endSession } from '@gym/core/sessions/api';
import { getAttendance } from '@gym/core/sessions/attendanceApi';
import { MINUTE_MS } from '@gym/core/time/days';
import { type ReactElement, useState } from 'react';

import { Column } from '../../../components/layout/Column';
import { Loadable } from '../../../components/layout/Loadable';
import { Sheet } from '../../../components/layout/Sheet';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useCall } from '../../../services/api/useCall';
import { useCommand } from '../../../services/api/useCommand';

const PREVIEW_REFRESH_MS = 5000;

interface Props {
  params: { studioId: string; sessionId: string };
  onClosed: () => void;
}

/** Shows who would get credit before the session is ended. */
export function EndSheet({ params, onClosed }: Props): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(true);
  const preview = useCall(
    getAttendance,
    { params },
    { refetchInterval: PREVIEW_REFRESH_MS }
  );
  const end = useCommand(endSession);
  return (
    <Sheet
      open={open}
      title={t('live.end')}
      onClose={() => setOpen(false)}
      onClosed={onClosed}
      footer={
        <Column gap="sm">
          <ErrorNotice error={end.error} />
          <Button
            variant="danger"
            label={t('live.endNow')}
            busy={end.isPending}
            onPress={() => end.mutate({ params })}
          />
        </Column>
      }
    >
      <Loadable query={preview}>
        {({ attendees, neededMs }) => (
          <Column gap="sm">
            <Text variant="strong">
              {t('live.credited', {
                credited: attendees.filter((each) => each.earnsCredit).length,
                total: attendees.length,
              })}
            </Text>
            <Text variant="small" color="textSecondary">
              {t('live.creditRule', {
                minutes: Math.ceil(neededMs / MINUTE_MS),
              })}
            </Text>
            {attendees.map(
              ({ membershipId, displayName, earnsCredit, presentMs }) => (
                <LinkRow
                  key={membershipId}
                  icon={
                    earnsCredit ? 'checkmark-circle' : 'remove-circle-outline'
                  }
                  title={displayName ?? t('common.roles.member')}
                  hint={t(earnsCredit ? 'live.getsCredit' : 'live.noCredit')}
                  value={t('common.minutes', {
                    count: Math.floor(presentMs / MINUTE_MS),
                  })}
                />
              )
            )}
          </Column>
        )}
      </Loadable>
    </Sheet>
  );
}
