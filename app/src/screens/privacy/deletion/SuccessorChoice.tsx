import { defaultSuccessor, type Handover } from '@gym/core/privacy/api';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Heading } from '../../../components/ui/Heading';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';

interface Props {
  handover: Handover;
  namedId: string | undefined;
  onName: (membershipId: string | undefined) => void;
}

export function SuccessorChoice({
  handover,
  namedId,
  onName,
}: Props): ReactElement {
  const t = useT();
  const successorId = namedId ?? defaultSuccessor(handover);
  return (
    <Column>
      <Heading title={handover.studioName} />
      {handover.candidates.length > 0 && (
        <Text color="textSecondary">{t('privacy.delete.soleAdmin')}</Text>
      )}
      {!successorId && (
        <Notice tone="warning" text={t('privacy.delete.noSuccessor')} />
      )}
      {handover.candidates.map(({ membershipId, displayName, role }) => (
        <CheckRow
          key={membershipId}
          label={displayName ?? t(`common.roles.${role}`)}
          hint={t(`common.roles.${role}`)}
          value={membershipId === successorId}
          onChange={(isTicked) => onName(isTicked ? membershipId : undefined)}
        />
      ))}
    </Column>
  );
}
