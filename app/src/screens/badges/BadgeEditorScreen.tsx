import { listBadges } from '@gym/core/badges/api';
import type { Badge } from '@gym/core/rewards/badges';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { refusalText } from '../../i18n/refusalText';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { BadgeForm } from './parts/BadgeForm';

export function BadgeEditorScreen(): ReactElement {
  const t = useT();
  const { badgeId } = useParams('BadgeEditor');
  const { studioId } = useStudio();
  const list = useCall(listBadges, { params: { studioId } });
  const [opened, setOpened] = useState<Badge>();
  const found = list.data?.badges.find(({ id }) => id === badgeId);
  if (!opened && found && !list.isFetching) setOpened(found);

  if (opened || !badgeId) return <BadgeForm badge={opened} />;
  const missing = <EmptyState icon="ribbon" title={refusalText('not_found')} />;
  return (
    <Screen title={t('members.badges.edit')}>
      <Loadable query={list}>
        {() => (list.isFetching ? <Spinner /> : missing)}
      </Loadable>
    </Screen>
  );
}
