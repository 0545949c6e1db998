import { joinSession } from '@gym/core/sessions/api';
import {
  joinOffer,
  joinOpensAt,
  mayControl,
} from '@gym/core/sessions/lifecycle';
import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Text } from '../../../components/ui/Text';
import { formatTime } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { ReminderButton } from './ReminderButton';

export type Destination = 'LiveSession' | 'LivePanel' | 'SessionEditor';

interface Props {
  session: Session;
  now: number;
  onGo: (destination: Destination) => void;
}

export function SessionActions({
  session,
  now,
  onGo,
}: Props): ReactElement | null {
  const t = useT();
  const { studio, studioId, membershipId, role } = useStudio();
  const join = useCommand(joinSession);
  const offer = joinOffer(session, membershipId, now);
  if (offer === 'ended' || offer === 'cancelled') return null;
  const opensAt = joinOpensAt(Date.parse(session.startsAt));

  return (
    <Column gap="ms">
      <ErrorNotice error={join.error} />
      {offer === 'join' && (
        <Button
          label={t('calendar.join')}
          size="large"
          busy={join.isPending}
          onPress={() =>
            join.mutate(
              { params: { studioId, sessionId: session.id } },
              { onSuccess: () => onGo('LiveSession') }
            )
          }
        />
      )}
      {offer === 'joined' && (
        <Button
          label={t('calendar.goBack')}
          size="large"
          onPress={() => onGo('LiveSession')}
        />
      )}
      {offer === 'full' && (
        <Button
          label={t('calendar.marks.full')}
          size="large"
          disabled
          onPress={() => undefined}
        />
      )}
      {offer === 'remind' && (
        <>
          <Text variant="small" color="textSecondary" center>
            {t('calendar.opensAt', {
              time: formatTime(opensAt, studio.timeZone),
            })}
          </Text>
          <ReminderButton session={session} />
        </>
      )}
      {mayControl(session.trainerId, { id: membershipId, role }) && (
        <>
          <Button
            label={t('calendar.openPanel')}
            icon="radio"
            variant={offer === 'lead' ? 'primary' : 'secondary'}
            onPress={() => onGo('LivePanel')}
          />
          <Button
            label={t('common.edit')}
            icon="pencil"
            variant="ghost"
            onPress={() => onGo('SessionEditor')}
          />
        </>
      )}
    </Column>
  );
}
