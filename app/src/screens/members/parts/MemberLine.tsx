import type { Member } from '@gym/core/members/api';
import type { ReactElement } from 'react';

import { Avatar } from '../../../components/ui/Avatar';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useT } from '../../../i18n/useT';

interface Props {
  member: Member;
  onPress?: () => void;
}

export function MemberLine({ member, onPress }: Props): ReactElement {
  const t = useT();
  const name = member.displayName ?? t('members.unnamed');
  const status = member.active
    ? t(`common.roles.${member.role}`)
    : t('members.removed');
  return (
    <LinkRow
      left={<Avatar name={name} />}
      title={name}
      hint={`${status} · ${t('common.level', { level: member.level })}`}
      onPress={onPress}
    />
  );
}
