import { joinOffer, statusAt, timesOf } from '@gym/core/sessions/lifecycle';
import type { Session } from '@gym/core/sessions/schemas';
import { MINUTE_MS } from '@gym/core/time/days';

import { formatTime } from '../../../i18n/format';
import { t } from '../../../i18n/translate';
import type { ColorName } from '../../../theme';

export const MARK_COLORS = {
  live: 'good',
  open: 'good',
  joined: 'accentText',
  full: 'warning',
  attended: 'good',
  ended: 'textSecondary',
  cancelled: 'bad',
} as const satisfies Record<string, ColorName>;

export type Mark = keyof typeof MARK_COLORS;

/** What there is to say about a session's state, the weightiest first. */
export function marksOf(
  session: Session,
  membershipId: string,
  now: number
): Mark[] {
  const offer = joinOffer(session, membershipId, now);
  if (offer === 'cancelled') return ['cancelled'];
  if (offer === 'ended') return [session.own?.credited ? 'attended' : 'ended'];
  const marks: Mark[] = [];
  if (statusAt(timesOf(session), now) === 'live') marks.push('live');
  else if (offer === 'join') marks.push('open');
  if (offer === 'joined' || offer === 'full') marks.push(offer);
  return marks;
}

export function timeSpanText(session: Session, timeZone: string): string {
  const start = Date.parse(session.startsAt);
  const end = start + session.durationMin * MINUTE_MS;
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

export function placesText({ status, taken, capacity }: Session): string {
  if (status === 'ended') return t('calendar.attendance', { count: taken });
  return capacity === null
    ? t('calendar.noLimit')
    : t('calendar.placesTaken', { taken, capacity });
}
