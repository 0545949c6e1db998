import { deleteMe, listHandovers } from '@gym/core/privacy/api';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { confirm } from '../../components/ui/confirm';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/toast';
import { useT } from '../../i18n/useT';
import { call } from '../../services/api/call';
import { useCall } from '../../services/api/useCall';
import { useAccount } from '../../store/account';
import { signOutAndWipe } from '../../store/accountActions';
import { SuccessorChoice } from './deletion/SuccessorChoice';
import { DownloadRow } from './DownloadRow';

type NamedByStudio = Record<string, string | undefined>;

export function DeleteDataScreen(): ReactElement {
  const t = useT();
  const userId = useAccount((account) => account.user?.id);
  const handovers = useCall(listHandovers, {});
  const [named, setNamed] = useState<NamedByStudio>({});
  // Not a command: those refresh every read, and the token is dead by then.
  const deletion = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const successorIds = Object.values(named).join(',') || undefined;
      const farewell = t('privacy.delete.done');
      await call(deleteMe, { query: { successorIds } });
      await signOutAndWipe(userId);
      showToast(farewell);
    },
  });

  async function askAndDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('privacy.delete.question'),
      message: t('privacy.delete.final'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) deletion.mutate();
  }

  return (
    <Screen
      title={t('privacy.delete.title')}
      footer={
        <>
          <ErrorNotice error={deletion.error} />
          <Button
            variant="danger"
            label={t('privacy.delete.title')}
            busy={deletion.isPending}
            onPress={() => void askAndDelete()}
          />
        </>
      }
    >
      <Text>{t('privacy.delete.what')}</Text>
      <Text color="textSecondary">{t('privacy.delete.when')}</Text>
      <DownloadRow />
      <Loadable query={handovers}>
        {(data) => (
          <>
            {data.handovers.map((handover) => (
              <SuccessorChoice
                key={handover.studioId}
                handover={handover}
                namedId={named[handover.studioId]}
                onName={(id) => setNamed({ ...named, [handover.studioId]: id })}
              />
            ))}
          </>
        )}
      </Loadable>
    </Screen>
  );
}
