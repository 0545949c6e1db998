import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/layout/Row';
import { Button } from '../../components/ui/Button';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import {
  currentStudio,
  type StudioMembership,
  useAccount,
} from '../../store/account';
import { enterStudio, signOut } from '../../store/accountActions';
import { space } from '../../theme';
import { CreateStudioForm } from './parts/CreateStudioForm';
import { EntryFrame } from './parts/EntryFrame';
import { JoinStudioForm } from './parts/JoinStudioForm';
import { WayCard } from './parts/WayCard';

export function JoinStudioScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const isFirst = useAccount((account) => account.memberships.length === 0);
  const [creating, setCreating] = useState(false);

  function enter(membership: StudioMembership): void {
    // Any other studio opens on its Home by itself.
    if (membership.studioId === currentStudio()?.studioId) nav.go('Home');
    void enterStudio(membership);
  }

  return (
    <EntryFrame title={t('signIn.studio.title')} lead={t('signIn.studio.lead')}>
      <Row
        role="radiogroup"
        aria-label={t('signIn.studio.title')}
        align="stretch"
      >
        <WayCard
          icon="enter"
          title={t('signIn.join.way')}
          hint={t('signIn.join.wayHint')}
          chosen={!creating}
          onPress={() => setCreating(false)}
        />
        <WayCard
          icon="barbell"
          title={t('signIn.create.way')}
          hint={t('signIn.create.wayHint')}
          chosen={creating}
          onPress={() => setCreating(true)}
        />
      </Row>
      {/* Both stay mounted, so that looking at one loses nothing typed in the other. */}
      <View style={creating ? styles.hidden : styles.form}>
        <JoinStudioForm onJoined={enter} />
      </View>
      <View style={creating ? styles.form : styles.hidden}>
        <CreateStudioForm onCreated={enter} />
      </View>
      {isFirst && (
        <>
          <Button
            label={t('signIn.signOut')}
            variant="ghost"
            onPress={signOut}
          />
          <Button
            label={t('privacy.delete.title')}
            variant="ghost"
            onPress={() => nav.go('DeleteData')}
          />
        </>
      )}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  hidden: { display: 'none' },
});
