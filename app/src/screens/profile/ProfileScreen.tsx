import type { ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useT } from '../../i18n/useT';
import { useStudio, useUser } from '../../store/account';
import { signOut } from '../../store/accountActions';
import { confirmSignOut } from '../../store/trainingSignOut';
import { PrivacyRows } from '../privacy/PrivacyRows';
import { Achievements } from './parts/Achievements';
import { LanguageChoice } from './parts/LanguageChoice';
import { StudioChoice } from './parts/StudioChoice';

async function leave(): Promise<void> {
  if (await confirmSignOut()) await signOut();
}

export function ProfileScreen(): ReactElement {
  const t = useT();
  const name = useUser().displayName ?? '';
  const { studio, role } = useStudio();
  return (
    <Screen title={t('common.tabs.Profile')}>
      <Column align="center" gap="xs">
        <Avatar name={name} size={72} />
        <Text variant="title" center>
          {name}
        </Text>
        <Text variant="small" color="textSecondary" center>
          {`${t(`common.roles.${role}`)} · ${studio.name}`}
        </Text>
      </Column>
      <Achievements />
      <LanguageChoice />
      <StudioChoice />
      <Button label={t('signIn.signOut')} variant="secondary" onPress={leave} />
      <PrivacyRows />
    </Screen>
  );
}
