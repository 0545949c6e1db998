import { listPaths, orderPaths, type PathSummary } from '@gym/core/builder/api';
import { moved } from '@gym/core/builder/draft';
import type { PathInput } from '@gym/core/paths/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '../../../components/ui/toast';
import { refusalText } from '../../../i18n/refusalText';
import { useNav } from '../../../navigation/useNav';
import { call } from '../../../services/api/call';
import { refreshReads } from '../../../services/api/queryClient';
import { useCall } from '../../../services/api/useCall';
import { useStudio } from '../../../store/account';
import { resetDraft, usePathDrafts } from '../../../store/pathDrafts';
import { newId } from '../../../utils/newId';
import { newEntry } from '../editor/newEntry';
import { useStoredDrafts } from '../useStoredDrafts';

export interface ListedPath extends PathSummary {
  isEdited: boolean;
}

interface PathList {
  /** Those that exist on this device only come last. */
  data: ListedPath[] | undefined;
  savedCount: number;
  error: unknown;
  refetch: () => unknown;
  move: (from: number, to: number) => void;
  create: () => void;
}

function summaryOf({ stages, ...path }: PathInput): PathSummary {
  const gateCount = stages.filter(({ kind }) => kind === 'gate').length;
  return {
    ...path,
    stageCount: stages.length - gateCount,
    gateCount,
    memberCount: 0,
  };
}

/** What "New path" leaves behind when the admin turns back at once. */
function isBlank({ revision, title, stages }: PathInput): boolean {
  return (
    revision === 0 &&
    title === '' &&
    stages.length <= 1 &&
    !stages[0]?.exercises.length
  );
}

export function usePathList(): PathList {
  const nav = useNav();
  const { studioId } = useStudio();
  const params = { studioId };
  const stored = useStoredDrafts();
  const drafts = usePathDrafts((state) => state.drafts);
  const list = useCall(listPaths, { params }, { keepOffline: true });

  // The new order shows at once; the scope sends quick taps one after another.
  const [ordered, setOrdered] = useState<PathSummary[]>();
  const ordering = useMutation({
    scope: { id: 'pathOrder' },
    mutationFn: (paths: PathSummary[]) =>
      call(orderPaths, {
        params,
        body: { pathIds: paths.map(({ id }) => id) },
      }),
    onError: (error) => showToast(refusalText(error), { tone: 'bad' }),
    async onSettled(_reply, _error, sent) {
      refreshReads();
      await list.refetch();
      setOrdered((latest) => (latest === sent ? undefined : latest));
    },
  });

  const saved = ordered ?? list.data?.paths ?? [];
  const unsaved = Object.values(drafts).flatMap((draft) =>
    draft && !saved.some(({ id }) => id === draft.id) ? [draft] : []
  );
  const paths = [
    ...saved,
    ...unsaved.filter((draft) => !isBlank(draft)).map(summaryOf),
  ];

  return {
    data:
      stored.loaded && list.data
        ? paths.map((path) => ({ ...path, isEdited: !!drafts[path.id] }))
        : undefined,
    savedCount: saved.length,
    error: stored.error ?? list.error,
    refetch: () => (stored.loaded ? list : stored).refetch(),
    move(from, to) {
      const next = moved(saved, from, to);
      setOrdered(next);
      ordering.mutate(next);
    },
    create() {
      const draft = unsaved.find(isBlank) ?? {
        id: newId(),
        revision: 0,
        title: '',
        published: false,
        stages: [newEntry('stage', [])],
      };
      resetDraft(draft);
      nav.go('PathEditor', { pathId: draft.id });
    },
  };
}
