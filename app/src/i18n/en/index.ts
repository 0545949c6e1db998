import { attendance } from './attendance';
import { builder } from './builder';
import { calendar } from './calendar';
import { common } from './common';
import { home } from './home';
import { live } from './live';
import { media } from './media';
import { members } from './members';
import { people } from './people';
import { player } from './player';
import { privacy } from './privacy';
import { reward } from './reward';
import { shop } from './shop';
import { shopAdmin } from './shopAdmin';
import { signIn } from './signIn';
import { social } from './social';
import { sync } from './sync';
import { timetable } from './timetable';
import { tuning } from './tuning';

export const texts = {
  attendance,
  builder,
  calendar,
  common,
  home,
  live,
  media,
  members,
  people,
  player,
  privacy,
  reward,
  shop,
  shopAdmin,
  signIn,
  social,
  sync,
  timetable,
  tuning,
};
