import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import type { PathDraft } from '../usePathDraft';
import { ConflictNotice } from './ConflictNotice';
import type { PathSaving } from './usePathSaving';

interface Props {
  draft: PathDraft;
  saving: PathSaving;
  onShowProblem: () => void;
}

export function SaveBar({ draft, saving, onShowProblem }: Props): ReactElement {
  const t = useT();
  const { path, isEdited, conflict, problems } = draft;
  const { published } = path;

  return (
    <>
      <ErrorNotice error={saving.error} />
      {problems && (
        <Notice
          tone="bad"
          text={problems.stages ?? t('builder.editor.problems')}
          action={
            problems.stages
              ? undefined
              : {
                  label: t('builder.editor.showProblem'),
                  onPress: onShowProblem,
                }
          }
        />
      )}
      {conflict ? (
        <ConflictNotice draft={draft} saving={saving} />
      ) : (
        <Row align="stretch">
          <Button
            label={t(isEdited ? 'common.save' : 'common.saved')}
            variant={published && isEdited ? 'primary' : 'secondary'}
            disabled={!isEdited}
            busy={saving.pending?.published === published}
            onPress={() => saving.save({ published })}
            style={styles.button}
          />
          {!published && (
            <Button
              label={t('builder.editor.publish')}
              busy={saving.pending?.published}
              onPress={() => saving.save({ published: true })}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.ms },
});
