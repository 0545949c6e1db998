import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Chip } from '../../../components/ui/Chip';
import { Heading } from '../../../components/ui/Heading';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { useAccount } from '../../../store/account';
import { switchStudio } from '../../../store/accountActions';

export function StudioChoice(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { memberships, studioId: openId } = useAccount();
  return (
    <>
      <Heading title={t('people.studios.title')} />
      <Column gap="sm">
        {memberships.map(({ studioId, studio, role }) => (
          <LinkRow
            key={studioId}
            title={studio.name}
            hint={t(`common.roles.${role}`)}
            {...(studioId === openId
              ? { right: <Chip label={t('people.studios.current')} /> }
              : { onPress: () => void switchStudio(studioId) })}
          />
        ))}
        <LinkRow
          icon="add"
          title={t('people.studios.add')}
          onPress={() => nav.go('AddStudio')}
        />
      </Column>
    </>
  );
}
