import type { people as english } from '../en/people';

export const people: typeof english = {
  boards: { xp: 'Gesamt', week: 'Woche', activity: 'Aktivität' },
  boardHints: {
    xp: 'Alle XP aus diesem Studio',
    week: 'XP seit Montag',
    activity: 'Kurse in den letzten 30 Tagen',
  },
  you: 'Du',
  unranked: 'Du · Team ohne Platzierung',
  sessions: { one: '%{count} Kurs', other: '%{count} Kurse' },
  alone: {
    title: 'Noch niemand sonst hier',
    message:
      'Mitglieder erscheinen hier, sobald sie mit dem Studiocode beitreten.',
  },
  totals: { stages: 'Etappen', sessions: 'Kurse', streak: 'Beste Serie' },
  perWeek: 'Etappen und Kurse pro Woche',
  badges: {
    title: 'Abzeichen',
    none: 'Dein Studio hat noch keine Abzeichen angelegt.',
    earned: 'Verdient',
    progress: {
      level: 'Level %{score} von %{threshold}',
      streak: 'Serie: %{score} von %{threshold}',
      sessions: 'Kurse: %{score} von %{threshold}',
      stages: 'Etappen: %{score} von %{threshold}',
    },
  },
  bests: {
    title: 'Bestleistungen',
    none: 'Trag nach einer Übung dein Ergebnis ein, dann steht deine Bestleistung hier.',
  },
  language: 'Sprache',
  studios: {
    title: 'Deine Studios',
    current: 'Aktuell',
    add: 'Studio beitreten oder gründen',
  },
  refusals: {},
};
