import { getSignInOptions } from '@gym/core/accounts/api';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Column } from '../../components/layout/Column';
import { LinkRow } from '../../components/ui/LinkRow';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useCall } from '../../services/api/useCall';
import { DownloadRow } from './DownloadRow';

export function PrivacyRows(): ReactElement {
  const t = useT();
  const nav = useNav();
  const privacyUrl = useCall(getSignInOptions, {}).data?.privacyUrl;
  return (
    <Column>
      {privacyUrl ? (
        <LinkRow
          icon="shield-checkmark-outline"
          title={t('signIn.privacy')}
          onPress={() => void Linking.openURL(privacyUrl)}
        />
      ) : null}
      <DownloadRow />
      <LinkRow
        danger
        icon="trash-outline"
        title={t('privacy.delete.title')}
        onPress={() => nav.go('DeleteData')}
      />
    </Column>
  );
}
