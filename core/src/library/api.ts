import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, studioParams, text, title } from '../api/fields';
import { LIMITS } from '../api/limits';
import { movement, movementDetails, newMovement } from './schemas';

const movements = z.array(movement);

export const searchMovements = endpoint({
  method: 'GET',
  path: '/studios/:studioId/movements',
  access: 'trainer',
  summary: 'Search the exercise library, whatever the case and the accents',
  params: studioParams,
  query: z.object({
    search: text(LIMITS.titleChars).optional(),
    cursor: id.optional(),
  }),
  reply: z.object({ movements, nextCursor: z.string().nullable() }),
});

export const lookUpMovements = endpoint({
  method: 'POST',
  path: '/studios/:studioId/movements/lookup',
  access: 'trainer',
  summary: 'The library entries of these names; unknown names are left out',
  params: studioParams,
  body: z.object({ names: z.array(title).max(LIMITS.page) }),
  reply: z.object({ movements }),
});

export const addMovements = endpoint({
  method: 'POST',
  path: '/studios/:studioId/movements',
  access: 'admin',
  summary: 'Add library entries; one that exists only has its blanks filled',
  params: studioParams,
  body: z.object({ movements: z.array(newMovement).min(1).max(LIMITS.page) }),
  reply: z.object({ movements }),
});

export const updateMovement = endpoint({
  method: 'PATCH',
  path: '/studios/:studioId/movements/:movementId',
  access: 'admin',
  summary: 'Change a library entry, for every stage and plan that uses it',
  params: studioParams.extend({ movementId: id }),
  body: movementDetails.partial(),
  reply: z.object({ movement }),
});
