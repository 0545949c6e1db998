import { joinSession } from '@gym/core/sessions/api';
import { joinOffer } from '@gym/core/sessions/lifecycle';
import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../components/ui/toast';
import { refusalText } from '../../../i18n/refusalText';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { serverNow } from '../../../services/api/serverClock';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';

/** One tap into a session: to lead it, to join it or to go back to it. */
export function EnterButton({ session }: { session: Session }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId, membershipId } = useStudio();
  const join = useCommand(joinSession);
  const offer = joinOffer(session, membershipId, serverNow());
  const sessionId = session.id;

  function enter(): void {
    if (offer === 'lead') return nav.go('LivePanel', { sessionId });
    if (offer === 'joined') return nav.go('LiveSession', { sessionId });
    join.mutate(
      { params: { studioId, sessionId } },
      {
        onSuccess: () => nav.go('LiveSession', { sessionId }),
        onError: (error) => showToast(refusalText(error), { tone: 'bad' }),
      }
    );
  }

  return (
    <Button
      label={t(
        offer === 'ended' || offer === 'cancelled'
          ? `live.${offer}`
          : `live.offer.${offer}`
      )}
      disabled={!['lead', 'joined', 'join'].includes(offer)}
      busy={join.isPending}
      onPress={enter}
    />
  );
}
