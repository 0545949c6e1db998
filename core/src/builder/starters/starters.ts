import type { Locale } from '../../api/fields';
import type { NewMovement } from '../../library/schemas';
import type { PathInput, StageInput } from '../../paths/schemas';
import { PROPOSED_GATE_STARS } from '../draft';
import {
  STARTER_UNITS,
  type StarterKey,
  type StarterMovementKey,
  type StarterTexts,
} from './catalogue';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { it } from './it';
import { type PlannedEntry, STARTER_PLANS } from './plans';

export const STARTER_TEXTS: Record<Locale, StarterTexts> = { de, en, fr, it };

export const STARTER_MOVEMENT_KEYS = Object.keys(
  STARTER_UNITS
) as StarterMovementKey[];

export function starterMovement(
  key: StarterMovementKey,
  locale: Locale
): NewMovement {
  const [name, instructions] = STARTER_TEXTS[locale].movements[key];
  return { name, instructions, unit: STARTER_UNITS[key] };
}

function keysIn(entry: PlannedEntry): StarterMovementKey[] {
  return Object.keys(entry.exercises) as StarterMovementKey[];
}

/** The library entries that a starter path uses. */
export function starterMovements(
  key: StarterKey,
  locale: Locale
): NewMovement[] {
  const used = new Set(STARTER_PLANS[key].flatMap(keysIn));
  return [...used].map((movement) => starterMovement(movement, locale));
}

/** A new, unpublished copy of a starter path. */
export function starterPath(
  key: StarterKey,
  locale: Locale,
  newId: () => string
): PathInput {
  const { movements, paths } = STARTER_TEXTS[locale];
  const stages = STARTER_PLANS[key].map(
    ({ gateLevel, exercises }, index): StageInput => ({
      id: newId(),
      title: paths[key].entries[index] ?? '',
      kind: gateLevel ? 'gate' : 'stage',
      ...(gateLevel && {
        minLevel: gateLevel,
        unlockCostStars: PROPOSED_GATE_STARS,
      }),
      exercises: Object.entries(exercises).map(([movement, timing]) => ({
        id: newId(),
        name: movements[movement as StarterMovementKey][0],
        ...timing,
      })),
    })
  );
  const { title } = paths[key];
  return { id: newId(), revision: 0, title, published: false, stages };
}
