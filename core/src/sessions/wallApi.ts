import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { instant, studioParams } from '../api/fields';

const WALL_LINK = '/studios/:studioId/wall-link';

/** The token follows as the fragment, which browsers never send to a server. */
export const WALL_PAGE = '/app/wall';

export const getWallLink = endpoint({
  method: 'GET',
  path: WALL_LINK,
  access: 'admin',
  summary: 'Whether the studio has a wall link',
  params: studioParams,
  reply: z.object({ createdAt: instant.nullable() }),
});

export const createWallLink = endpoint({
  method: 'POST',
  path: WALL_LINK,
  access: 'admin',
  summary: 'Make a wall link, shown only here, and revoke the one before',
  params: studioParams,
  reply: z.object({ url: z.string(), token: z.string(), createdAt: instant }),
});

export const revokeWallLink = endpoint({
  method: 'DELETE',
  path: WALL_LINK,
  access: 'admin',
  summary: 'Revoke the wall link and disconnect its screens',
  params: studioParams,
});
