import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, studioParams } from '../api/fields';
import { LIMITS } from '../api/limits';
import { pathParams } from '../paths/api';
import { path, stageInput } from '../paths/schemas';

const pathSummary = path.omit({ stages: true }).extend({
  stageCount: z.int(),
  gateCount: z.int(),
  /** People of the studio who have done at least one of its exercises. */
  memberCount: z.int(),
});
export type PathSummary = z.output<typeof pathSummary>;

const entryReach = stageInput
  .pick({ id: true, kind: true, title: true })
  .extend({ reached: z.int(), finished: z.int() });
export type EntryReach = z.output<typeof entryReach>;

export const listPaths = endpoint({
  method: 'GET',
  path: '/studios/:studioId/paths',
  access: 'trainer',
  summary: "The studio's paths in order, drafts included",
  params: studioParams,
  reply: z.object({ paths: z.array(pathSummary) }),
});

export const getPath = endpoint({
  method: 'GET',
  path: '/studios/:studioId/paths/:pathId',
  access: 'trainer',
  summary: 'The current revision of a path, published or not',
  params: pathParams,
  reply: z.object({ path }),
});

export const orderPaths = endpoint({
  method: 'PUT',
  path: '/studios/:studioId/path-order',
  access: 'admin',
  summary: 'Put the paths in order; those not named follow as they were',
  params: studioParams,
  body: z.object({ pathIds: z.array(id).max(LIMITS.pathsPerStudio) }),
});

export const getPathReach = endpoint({
  method: 'GET',
  path: '/studios/:studioId/paths/:pathId/reach',
  access: 'admin',
  summary: 'How many people reached and finished each stage and gate',
  params: pathParams,
  reply: z.object({ title: z.string(), entries: z.array(entryReach) }),
});
