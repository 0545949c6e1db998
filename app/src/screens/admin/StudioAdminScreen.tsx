import type { ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/ui/LinkRow';
import { useT } from '../../i18n/useT';
import { ADMIN_MENU } from '../../navigation/registry';
import { useNav } from '../../navigation/useNav';

export function StudioAdminScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  return (
    <Screen title={t('common.studioAdmin')}>
      <Column>
        {ADMIN_MENU.map(({ screen, icon, title, hint }) => (
          <LinkRow
            key={screen}
            icon={icon}
            title={t(title)}
            hint={hint && t(hint)}
            onPress={() => nav.go(screen)}
          />
        ))}
      </Column>
    </Screen>
  );
}
