import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { confirm } from '../components/ui/confirm';
import type { Question } from '../components/ui/question';
import { t } from '../i18n/translate';

/** Asks before the screen is left. The function returned lets the next exit pass. */
export function useLeaveGuard(
  active: boolean,
  question?: Question
): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(active, async ({ data }) => {
    const leave =
      allowed.current ||
      (await confirm(
        question ?? {
          title: t('common.discard.title'),
          message: t('common.discard.message'),
          confirmLabel: t('common.discard.confirm'),
          destructive: true,
        }
      ));
    allowed.current = false;
    if (leave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
