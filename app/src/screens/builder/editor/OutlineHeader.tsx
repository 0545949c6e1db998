import { LIMITS } from '@gym/core/api/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../../components/form/TextField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { type Action, Button } from '../../../components/ui/Button';
import { Heading } from '../../../components/ui/Heading';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { editDraft } from '../../../store/pathDrafts';
import { space } from '../../../theme';
import { StatusChips } from '../paths/StatusChips';
import { PathTotals } from '../PathTotals';
import type { PathDraft } from '../usePathDraft';

export function OutlineHeader({
  draft,
  reorder,
}: {
  draft: PathDraft;
  reorder?: Action;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const { path } = draft;
  return (
    <Column gap="ms" style={styles.header}>
      <TextField
        label={t('builder.editor.pathTitle')}
        placeholder={t('builder.editor.titleExample')}
        value={path.title}
        maxLength={LIMITS.titleChars}
        error={draft.problems?.title}
        onChange={(title) => editDraft(path, { title })}
      />
      <PathTotals outline={draft.outline} />
      <Row justify="space-between">
        <Row wrap gap="xs" style={styles.chips}>
          <StatusChips published={path.published} isEdited={draft.isEdited} />
        </Row>
        <Button
          label={t('builder.preview.title')}
          icon="eye"
          variant="secondary"
          size="small"
          onPress={() => nav.go('PathPreview', { pathId: path.id })}
        />
      </Row>
      <Heading title={t('builder.editor.entries')} action={reorder} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm, paddingBottom: space.ms },
  chips: { flex: 1 },
});
