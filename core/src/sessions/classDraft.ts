import { DateTime } from 'luxon';
import * as z from 'zod';

import { id } from '../api/fields';
import { type Day, instantOn, toIso } from '../time/days';
import { changeScope } from './api';
import { classInput, planInput, recurrenceInput } from './schemas';

/** One form serves a session and a series; a session's day is `firstDate`. */
export const classDraft = classInput
  .extend({
    ...recurrenceInput.shape,
    trainerId: id,
    plan: planInput,
    weekly: z.boolean(),
    scope: changeScope,
  })
  .refine(({ firstDate, lastDate }) => !lastDate || lastDate >= firstDate, {
    error: 'date_range',
    path: ['lastDate'],
  });
export type ClassDraft = z.output<typeof classDraft>;

export function localTimeOf(at: number, timeZone: string): string {
  return DateTime.fromMillis(at, { zone: timeZone, locale: 'en' }).toFormat(
    'HH:mm'
  );
}

export function startOfDraft(
  draft: { firstDate: Day; localTime: string },
  timeZone: string
): string {
  return toIso(instantOn(draft.firstDate, draft.localTime, timeZone));
}

/** Sending only these keeps what was changed elsewhere, or in later sessions. */
export function changesTo<Fields extends object>(
  before: Partial<Fields>,
  after: Fields
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[key as keyof Fields])
    )
  ) as Partial<Fields>;
}
