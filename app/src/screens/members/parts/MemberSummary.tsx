import type { MemberDetails } from '@gym/core/members/api';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { AmountPill } from '../../../components/ui/AmountPill';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Heading } from '../../../components/ui/Heading';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { MemberLine } from './MemberLine';
import { MemberRights } from './MemberRights';

export function MemberSummary({ member, paths }: MemberDetails): ReactElement {
  const t = useT();
  const nav = useNav();
  return (
    <Column gap="md">
      <MemberLine member={member} />
      <Row wrap>
        <AmountPill kind="xp" amount={member.xp} />
        <AmountPill kind="stars" amount={member.stars} />
        <AmountPill kind="hearts" amount={member.hearts} />
      </Row>
      <Button
        variant="secondary"
        label={t('members.adjust')}
        onPress={() => nav.go('Adjustment', { membershipId: member.id })}
      />
      <MemberRights member={member} />
      {paths.length > 0 && <Heading title={t('members.progress')} />}
      {paths.map(({ id, title, completed, stages }) => (
        <Card key={id}>
          <Text variant="strong">{title}</Text>
          <ProgressBar label={title} fraction={completed / (stages || 1)} />
          <Text variant="caption" color="textSecondary">
            {t('members.stagesDone', { completed, stages })}
          </Text>
        </Card>
      ))}
      <Heading title={t('members.history')} />
    </Column>
  );
}
