import {
  changeRole,
  type Member,
  reinstateMember,
  removeMember,
} from '@gym/core/members/api';
import { type Role, ROLES } from '@gym/core/studios/schemas';
import type { ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import { confirm } from '../../../components/ui/confirm';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Heading } from '../../../components/ui/Heading';
import { PillSelector } from '../../../components/ui/PillSelector';
import { useT } from '../../../i18n/useT';
import { useCommand } from '../../../services/api/useCommand';

export function MemberRights({ member }: { member: Member }): ReactElement {
  const t = useT();
  const params = { studioId: member.studioId, membershipId: member.id };
  const name = member.displayName ?? t('members.unnamed');
  const changing = useCommand(changeRole);
  const removing = useCommand(removeMember);
  const reinstating = useCommand(reinstateMember);

  async function choose(role: Role): Promise<void> {
    if (role === member.role) return;
    const isSure = await confirm({
      title: `${name}: ${t(`common.roles.${role}`)}`,
      message: t(`members.rights.${role}`),
      confirmLabel: t('members.changeRole'),
    });
    if (!isSure) return;
    removing.reset();
    changing.mutate({ params, body: { role } });
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('members.removeQuestion', { name }),
      message: t('members.removeEffect'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!isSure) return;
    changing.reset();
    removing.mutate({ params });
  }

  if (!member.active) {
    return (
      <>
        <ErrorNotice error={reinstating.error} />
        <Button
          label={t('members.reinstate')}
          busy={reinstating.isPending}
          onPress={() => reinstating.mutate({ params })}
        />
      </>
    );
  }
  return (
    <>
      <Heading title={t('members.role')} />
      <PillSelector
        label={t('members.role')}
        options={ROLES.map((value) => ({
          value,
          label: t(`common.roles.${value}`),
        }))}
        value={member.role}
        onChange={(role) => void choose(role)}
      />
      <ErrorNotice error={changing.error ?? removing.error} />
      <Button
        variant="danger"
        label={t('members.remove')}
        busy={removing.isPending}
        onPress={() => void remove()}
      />
    </>
  );
}
