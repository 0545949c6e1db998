import * as z from 'zod';

import { id, text, title } from '../api/fields';
import { unit } from '../paths/schemas';

export const INSTRUCTION_CHARS = 1000;

/** What a library entry (a movement) gives to every exercise that uses it. */
export const movementDetails = z.object({
  name: title,
  instructions: text(INSTRUCTION_CHARS).nullable(),
  unit: unit.nullable(),
  lowerIsBetter: z.boolean(),
  videoKey: id.nullable(),
});
export type MovementDetails = z.output<typeof movementDetails>;

export const newMovement = movementDetails.partial().required({ name: true });
export type NewMovement = z.output<typeof newMovement>;

export const movement = movementDetails.extend({ id });
export type Movement = z.output<typeof movement>;
