import { addStarterBadges, listBadges } from '@gym/core/badges/api';
import { missingStarters } from '@gym/core/badges/starters';
import type { ReactElement } from 'react';

import { BadgeIcon } from '../../components/badges/BadgeIcon';
import { Column } from '../../components/layout/Column';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { AddCard } from '../../components/ui/AddCard';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { LinkRow } from '../../components/ui/LinkRow';
import { Notice } from '../../components/ui/Notice';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useCall } from '../../services/api/useCall';
import { useCommand } from '../../services/api/useCommand';
import { useStudio } from '../../store/account';

export function BadgesScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId, studio } = useStudio();
  const params = { studioId };
  const list = useCall(listBadges, { params });
  const adding = useCommand(addStarterBadges);
  return (
    <Screen title={t('members.badges.title')} onRefresh={list.refetch}>
      <Loadable query={list}>
        {({ badges }) => (
          <Column>
            {badges.length === 0 && <Notice text={t('members.badges.none')} />}
            <AddCard
              label={t('members.badges.create')}
              onPress={() => nav.go('BadgeEditor')}
            />
            {badges.map(({ id, name, icon, ruleType, threshold }) => (
              <LinkRow
                key={id}
                left={<BadgeIcon icon={icon} size={32} />}
                title={name}
                hint={t(`members.badges.goals.${ruleType}`)}
                value={String(threshold)}
                onPress={() => nav.go('BadgeEditor', { badgeId: id })}
              />
            ))}
            <ErrorNotice error={adding.error} />
            {missingStarters(badges, studio.defaultLocale).length > 0 && (
              <Button
                variant="secondary"
                label={t('members.badges.starters')}
                busy={adding.isPending}
                onPress={() => adding.mutate({ params })}
              />
            )}
          </Column>
        )}
      </Loadable>
    </Screen>
  );
}
