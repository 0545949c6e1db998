import { getCalendars } from 'expo-localization';

const MOST_SUGGESTED = 6;

// Hermes cannot list time zones. Any other can still be typed in full.
const SUGGESTED =
  `Amsterdam Athens Belgrade Berlin Bratislava Brussels Bucharest
  Budapest Copenhagen Dublin Helsinki Lisbon Ljubljana London Luxembourg Madrid
  Malta Monaco Oslo Paris Prague Riga Rome Sofia Stockholm Tallinn Vaduz Vienna
  Vilnius Warsaw Zagreb Zurich`
    .split(/\s+/)
    .map((city) => `Europe/${city}`)
    .concat('Atlantic/Azores', 'Atlantic/Canary', 'Asia/Nicosia');

export function deviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[^a-z/]/gi, '')
    .toLowerCase();
}

export function suggestTimeZones(typed: string): string[] {
  const zones = [...new Set([deviceTimeZone(), ...SUGGESTED])];
  if (zones.includes(typed)) return [];
  return zones
    .filter((zone) => plain(zone).includes(plain(typed)))
    .slice(0, MOST_SUGGESTED);
}
