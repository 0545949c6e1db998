import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/layout/EmptyState';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { useStudio } from '../../../store/account';

export function NoPaths(): ReactElement {
  const t = useT();
  const nav = useNav();
  const isAdmin = useStudio().role === 'admin';
  return (
    <EmptyState
      icon="trail-sign"
      title={t('home.empty.title')}
      message={t(isAdmin ? 'home.empty.admin' : 'home.empty.member')}
      action={
        isAdmin
          ? {
              label: t('home.empty.build'),
              onPress: () => nav.go('StarterPaths'),
            }
          : {
              label: t('home.empty.classes'),
              onPress: () => nav.go('Calendar'),
            }
      }
    />
  );
}
