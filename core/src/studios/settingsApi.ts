import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, locale, title } from '../api/fields';
import { studio, timeZone } from './schemas';

const params = z.object({ studioId: id });
const reply = z.object({ studio: studio.extend({ code: z.string() }) });

export const studioSettings = z.object({
  name: title,
  defaultLocale: locale,
  timeZone,
});

export const getStudioSettings = endpoint({
  method: 'GET',
  path: '/studios/:studioId/settings',
  access: 'admin',
  summary: "The studio's name, language, time zone and code",
  params,
  reply,
});

export const updateStudioSettings = endpoint({
  method: 'PATCH',
  path: '/studios/:studioId/settings',
  access: 'admin',
  summary: "Change the studio's name, language or time zone",
  params,
  body: studioSettings.partial(),
  reply,
});

export const regenerateStudioCode = endpoint({
  method: 'POST',
  path: '/studios/:studioId/code',
  access: 'admin',
  summary: 'Replace the studio code; the old one stops working',
  params,
  reply,
});
