import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, studioParams } from '../api/fields';
import { badge } from '../rewards/badges';
import { badgeInput } from './schemas';

const badgeParams = studioParams.extend({ badgeId: id });

export const listBadges = endpoint({
  method: 'GET',
  path: '/studios/:studioId/badges',
  access: 'admin',
  summary: 'The badges that can be earned',
  params: studioParams,
  reply: z.object({ badges: z.array(badge) }),
});

export const saveBadge = endpoint({
  method: 'PUT',
  path: '/studios/:studioId/badges/:badgeId',
  access: 'admin',
  summary: 'Create or change a badge, and award it to all who qualify',
  params: badgeParams,
  body: badgeInput,
  reply: z.object({ badge }),
});

export const retireBadge = endpoint({
  method: 'DELETE',
  path: '/studios/:studioId/badges/:badgeId',
  access: 'admin',
  summary: 'Stop awarding a badge; those who have it keep it',
  params: badgeParams,
});

export const addStarterBadges = endpoint({
  method: 'POST',
  path: '/studios/:studioId/starter-badges',
  access: 'admin',
  summary: "Add the starter badges that are missing, in the studio's language",
  params: studioParams,
});

export const getBadgeImage = endpoint({
  method: 'GET',
  path: '/badge-images/:imageId',
  access: 'public',
  summary: "A badge's image, at an address that only its studio learns",
  params: z.object({ imageId: id }),
});
