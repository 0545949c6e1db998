import {
  createWallLink,
  getWallLink,
  revokeWallLink,
} from '@gym/core/sessions/wallApi';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Column } from '../../components/layout/Column';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { confirm } from '../../components/ui/confirm';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../i18n/format';
import { useT } from '../../i18n/useT';
import { useCall } from '../../services/api/useCall';
import { useCommand } from '../../services/api/useCommand';
import { useStudio } from '../../store/account';

export function WallLinkScreen(): ReactElement {
  const t = useT();
  const { studioId, studio } = useStudio();
  const request = { params: { studioId } };
  const link = useCall(getWallLink, request);
  const create = useCommand(createWallLink);
  const revoke = useCommand(revokeWallLink);
  const url = create.data?.url;

  async function ask(label: string, act: () => void): Promise<void> {
    const sure = await confirm({
      title: label,
      message: t('live.wall.warning'),
      confirmLabel: label,
      destructive: true,
    });
    if (sure) act();
  }

  return (
    <Screen title={t('live.wall.title')}>
      <Text color="textSecondary">{t('live.wall.about')}</Text>
      <ErrorNotice error={create.error ?? revoke.error} />
      {url !== undefined && (
        <Card>
          <Text variant="strong" selectable>
            {url}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('live.wall.shownOnce')}
          </Text>
          <Button
            icon="tv"
            label={t('live.wall.open')}
            onPress={() => Linking.openURL(url)}
          />
        </Card>
      )}
      <Loadable query={link}>
        {({ createdAt }) =>
          createdAt ? (
            <Column>
              <Notice
                tone="good"
                text={t('live.wall.active', {
                  date: formatDate(createdAt, studio.timeZone),
                })}
              />
              <Button
                variant="secondary"
                label={t('live.wall.replace')}
                busy={create.isPending}
                onPress={() =>
                  ask(t('live.wall.replace'), () => create.mutate(request))
                }
              />
              <Button
                variant="danger"
                label={t('live.wall.revoke')}
                busy={revoke.isPending}
                onPress={() =>
                  ask(t('live.wall.revoke'), () =>
                    revoke.mutate(request, { onSuccess: create.reset })
                  )
                }
              />
            </Column>
          ) : (
            <Button
              label={t('live.wall.create')}
              busy={create.isPending}
              onPress={() => create.mutate(request)}
            />
          )
        }
      </Loadable>
    </Screen>
  );
}
