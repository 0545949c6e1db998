import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, studioParams } from '../api/fields';
import { path, pathInput } from './schemas';

export const pathParams = studioParams.extend({ pathId: id });

export const savePath = endpoint({
  method: 'PUT',
  path: '/studios/:studioId/paths/:pathId',
  access: 'admin',
  summary: 'Save a whole path as its next revision',
  params: pathParams,
  body: pathInput,
  reply: z.object({ path }),
});

export const deletePath = endpoint({
  method: 'DELETE',
  path: '/studios/:studioId/paths/:pathId',
  access: 'admin',
  summary: 'Delete a path; work that is under way still counts',
  params: pathParams,
});
