import * as account from './routes/account';
import * as attendance from './routes/attendance';
import * as builder from './routes/builder';
import * as calendar from './routes/calendar';
import * as live from './routes/live';
import * as members from './routes/members';
import * as people from './routes/people';
import * as player from './routes/player';
import * as privacy from './routes/privacy';
import * as shop from './routes/shop';
import * as timetable from './routes/timetable';
import * as training from './routes/training';
import * as tuning from './routes/tuning';
import type { AdminMenuRow, ScreenEntry, ScreenName } from './types';

// In the order of the Studio Admin menu.
const AREAS = [
  builder,
  calendar,
  timetable,
  live,
  attendance,
  tuning,
  shop,
  members,
  people,
  privacy,
  training,
  player,
  account,
];

export const SCREENS = Object.fromEntries(
  AREAS.flatMap((area) => Object.entries(area.screens))
) as Record<ScreenName, ScreenEntry>;

export const ADMIN_MENU: AdminMenuRow[] = AREAS.flatMap(
  (area) => area.adminMenu
);
