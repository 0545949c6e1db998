import { getStudioSettings } from '@gym/core/studios/settingsApi';
import type { ReactElement } from 'react';

import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/useT';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { StudioCodeCard } from './studio/StudioCodeCard';
import { StudioDetailsForm } from './studio/StudioDetailsForm';

export function StudioSettingsScreen(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const settings = useCall(getStudioSettings, { params: { studioId } });
  return (
    <Screen title={t('privacy.studio.title')}>
      <Loadable query={settings}>
        {({ studio }) => (
          <>
            <StudioCodeCard studioId={studioId} code={studio.code} />
            <StudioDetailsForm studio={studio} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
