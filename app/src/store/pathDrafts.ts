/**
 * An admin's unsaved edits, by path. A draft is stored on the device at every
 * change, and exists until it is saved or discarded.
 */
import { withRenamedMovement } from '@gym/core/builder/draft';
import { partIdsOf, type PathInput } from '@gym/core/paths/schemas';
import { create } from 'zustand';

import { showToast } from '../components/ui/toast';
import { t } from '../i18n/translate';
import {
  type KeyValueStorage,
  personStorage,
} from '../services/storage/storage';
import { currentStudio, onStudioChange } from './account';

const UNDO_STEPS = 100;
/** Typing without a pause of this length is one step to undo. */
const TYPING_PAUSE_MS = 1500;

interface Drafts {
  loaded: boolean;
  drafts: Record<string, PathInput | undefined>;
  /** Oldest first; undefined stands for the path as it is saved. */
  history: Record<string, (PathInput | undefined)[] | undefined>;
  /** Paths whose save or publication was stopped by their errors. */
  attempts: Record<string, { published: boolean } | undefined>;
}

const NONE: Drafts = { loaded: false, drafts: {}, history: {}, attempts: {} };

export const usePathDrafts = create<Drafts>(() => NONE);
onStudioChange(() => usePathDrafts.setState(NONE));

function shelf(): { storage: KeyValueStorage; prefix: string } | null {
  const open = currentStudio();
  return (
    open && {
      storage: personStorage(open.userId),
      prefix: `pathDraft/${open.studioId}/`,
    }
  );
}

export async function loadDrafts(): Promise<void> {
  const owner = currentStudio()?.membershipId;
  const place = shelf();
  if (!place || usePathDrafts.getState().loaded) return;
  const keys = await place.storage.keys(place.prefix);
  const stored = await Promise.all(
    keys.map((key) => place.storage.get<PathInput>(key))
  );
  if (owner !== currentStudio()?.membershipId) return;

  const found = Object.fromEntries(
    stored.flatMap((draft) => (draft ? [[draft.id, draft]] : []))
  );
  usePathDrafts.setState(({ drafts }) => ({
    loaded: true,
    drafts: { ...found, ...drafts },
  }));
}

function put(
  pathId: string,
  draft: PathInput | undefined,
  steps: (PathInput | undefined)[]
): void {
  const place = shelf();
  if (!place) return;
  usePathDrafts.setState(({ drafts, history }) => ({
    drafts: { ...drafts, [pathId]: draft },
    history: { ...history, [pathId]: steps },
  }));
  const key = place.prefix + pathId;
  (draft ? place.storage.set(key, draft) : place.storage.remove(key)).catch(
    () => showToast(t('builder.editor.notStored'), { tone: 'bad' })
  );
}

/** Starts from `draft`, with nothing to undo. */
export function resetDraft(draft: PathInput): void {
  put(draft.id, draft, []);
}

export function dropDraft(pathId: string): void {
  put(pathId, undefined, []);
  noteAttempt(pathId, undefined);
}

let typing = { draft: undefined as PathInput | undefined, at: 0 };

/** `shown` is what the change applies to if the path has no draft yet. */
export function editDraft(shown: PathInput, change: Partial<PathInput>): void {
  const { drafts, history } = usePathDrafts.getState();
  const before = drafts[shown.id];
  const steps = history[shown.id] ?? [];
  const after = { ...(before ?? shown), ...change };

  const isTyping =
    partIdsOf(after).join() === partIdsOf(before ?? shown).join();
  const continues =
    isTyping &&
    before &&
    before === typing.draft &&
    Date.now() - typing.at < TYPING_PAUSE_MS;
  typing = { draft: isTyping ? after : undefined, at: Date.now() };
  put(
    shown.id,
    after,
    continues ? steps : [...steps, before].slice(-UNDO_STEPS)
  );
}

export function undoEdit(pathId: string): void {
  const steps = usePathDrafts.getState().history[pathId] ?? [];
  if (steps.length > 0) put(pathId, steps.at(-1), steps.slice(0, -1));
}

/** Edits made while `sent` was on its way stay, as a draft of the new revision. */
export function settleDraft(
  sent: PathInput,
  { revision, published }: PathInput
): void {
  const draft = usePathDrafts.getState().drafts[sent.id];
  if (draft && draft !== sent) resetDraft({ ...draft, revision, published });
  else dropDraft(sent.id);
}

export function noteAttempt(
  pathId: string,
  attempt: Drafts['attempts'][string]
): void {
  usePathDrafts.setState(({ attempts }) => ({
    attempts: { ...attempts, [pathId]: attempt },
  }));
}

export async function renameInDrafts(from: string, to: string): Promise<void> {
  await loadDrafts();
  const { drafts, history } = usePathDrafts.getState();
  const rename = (draft: PathInput | undefined): PathInput | undefined =>
    draft && withRenamedMovement(draft, from, to);
  for (const [pathId, draft] of Object.entries(drafts)) {
    if (draft) put(pathId, rename(draft), (history[pathId] ?? []).map(rename));
  }
}
