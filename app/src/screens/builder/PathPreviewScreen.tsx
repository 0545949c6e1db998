import { playable } from '@gym/core/builder/outline';
import type { PathInput, StageInput } from '@gym/core/paths/schemas';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { PathMap } from '../../components/map/PathMap';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/toast';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { gateTerms, pathName } from './entryTexts';
import { useEntryPreview } from './useEntryPreview';
import { usePathDraft } from './usePathDraft';

const NEW_MEMBER = { xp: 0, progress: {} };

function withoutFaults(path: PathInput): PathInput {
  const stages = path.stages.map((stage) => ({
    ...stage,
    minLevel: stage.minLevel || null,
    exercises: playable(stage.exercises),
  }));
  return { ...path, stages };
}

export function PathPreviewScreen(): ReactElement {
  const t = useT();
  const draft = usePathDraft(useParams('PathPreview').pathId);
  const edited = draft.data?.path;
  const data = useMemo(() => edited && withoutFaults(edited), [edited]);
  const preview = useEntryPreview();

  function open(entry: StageInput): void {
    if (entry.exercises.length > 0) return preview.open(entry);
    showToast(
      entry.kind === 'gate' ? gateTerms(entry) : t('builder.exercises.none'),
      { tone: 'info' }
    );
  }

  return (
    <Screen title={t('builder.preview.title')}>
      <Loadable
        query={{ ...draft, data }}
        empty={(path) =>
          path.stages.length === 0 && (
            <EmptyState icon="map" title={t('builder.issues.needs_stage')} />
          )
        }
      >
        {(path) => (
          <>
            <Notice text={t('builder.preview.hint')} />
            <Text variant="title" role="heading" aria-level={2}>
              {pathName(path)}
            </Text>
            <PathMap
              path={path}
              climber={NEW_MEMBER}
              onPressEntry={({ stage }) => open(stage)}
            />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
