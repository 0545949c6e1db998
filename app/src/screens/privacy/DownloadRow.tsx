import { exportMe } from '@gym/core/privacy/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { LinkRow } from '../../components/ui/LinkRow';
import { Spinner } from '../../components/ui/Spinner';
import { useT } from '../../i18n/useT';
import { callRaw } from '../../services/api/call';
import { offerFile } from '../../services/files/offerFile';

async function downloadData(): Promise<void> {
  const response = await callRaw(exportMe, {});
  await offerFile('my-data.json', 'application/json', await response.text());
}

export function DownloadRow(): ReactElement {
  const t = useT();
  const download = useMutation({
    mutationFn: downloadData,
    networkMode: 'always',
  });
  return (
    <>
      <LinkRow
        icon="download-outline"
        title={t('privacy.download')}
        hint={t('privacy.downloadHint')}
        right={download.isPending ? <Spinner /> : undefined}
        onPress={() => download.isPending || download.mutate()}
      />
      <ErrorNotice error={download.error} />
    </>
  );
}
