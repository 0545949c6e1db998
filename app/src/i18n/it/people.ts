import type { people as english } from '../en/people';

export const people: typeof english = {
  boards: { xp: 'Totale', week: 'Settimana', activity: 'Attività' },
  boardHints: {
    xp: 'Tutti gli XP ottenuti in questo studio',
    week: 'XP ottenuti da lunedì',
    activity: 'Lezioni degli ultimi 30 giorni',
  },
  you: 'Tu',
  unranked: 'Tu · lo staff è fuori classifica',
  sessions: { one: '%{count} lezione', other: '%{count} lezioni' },
  alone: {
    title: 'Ancora nessun altro',
    message:
      'I membri compaiono qui appena entrano con il codice dello studio.',
  },
  totals: { stages: 'Tappe', sessions: 'Lezioni', streak: 'Serie migliore' },
  perWeek: 'Tappe e lezioni a settimana',
  badges: {
    title: 'Badge',
    none: 'Il tuo studio non ha ancora creato badge.',
    earned: 'Ottenuto',
    progress: {
      level: 'Livello %{score} su %{threshold}',
      streak: 'Serie: %{score} su %{threshold}',
      sessions: 'Lezioni: %{score} su %{threshold}',
      stages: 'Tappe: %{score} su %{threshold}',
    },
  },
  bests: {
    title: 'Record personali',
    none: 'Inserisci il risultato dopo un esercizio e il tuo record comparirà qui.',
  },
  language: 'Lingua',
  studios: {
    title: 'I tuoi studi',
    current: 'Attuale',
    add: 'Entra in uno studio o creane uno',
  },
  refusals: {},
};
