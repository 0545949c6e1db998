import type { Access } from '@gym/core/api/endpoint';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { IconName } from '../components/ui/Icon';
import type { TextKey } from '../i18n/translate';
import type { AccountParams } from './routes/account';
import type { AttendanceParams } from './routes/attendance';
import type { BuilderParams } from './routes/builder';
import type { CalendarParams } from './routes/calendar';
import type { LiveParams } from './routes/live';
import type { MembersParams } from './routes/members';
import type { PeopleParams } from './routes/people';
import type { PlayerParams } from './routes/player';
import type { PrivacyParams } from './routes/privacy';
import type { ShopParams } from './routes/shop';
import type { TimetableParams } from './routes/timetable';
import type { TrainingParams } from './routes/training';
import type { TuningParams } from './routes/tuning';

/** Params live in the web address, so they are strings. */
export type AppParams = AccountParams &
  AttendanceParams &
  BuilderParams &
  CalendarParams &
  LiveParams &
  MembersParams &
  PeopleParams &
  PlayerParams &
  PrivacyParams &
  ShopParams &
  TimetableParams &
  TrainingParams &
  TuningParams;

export type ScreenName = keyof AppParams;

export interface ScreenEntry {
  /** Under /app/, with `:name` for a param. */
  path: string;
  /** By default, any member of the open studio. */
  access?: Access;
  options?: NativeStackNavigationOptions;
  load: () => Promise<ComponentType>;
}

export type Screens<Params> = Record<keyof Params, ScreenEntry>;

export interface AdminMenuRow {
  screen: ScreenName;
  icon: IconName;
  title: TextKey;
  hint?: TextKey;
}
