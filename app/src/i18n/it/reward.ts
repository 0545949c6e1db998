import type { reward as english } from '../en/reward';

export const reward: typeof english = {
  headline: {
    stage: 'Tappa completata!',
    class: 'Lezione completata!',
    path: 'Percorso completato!',
  },
  gain: '+%{count} XP',
  lines: {
    exercise: {
      one: '%{count} esercizio',
      other: '%{count} esercizi',
    },
    stage: 'Bonus tappa',
    session: 'Lezione',
    streak: 'Bonus serie',
  },
  nothingPaid: 'Niente XP stavolta, ma l’allenamento conta.',
  tiles: {
    xp: 'XP',
    stars: {
      one: 'Stella',
      other: 'Stelle',
    },
    hearts: {
      one: 'Cuore',
      other: 'Cuori',
    },
    streak: {
      one: 'Giorno di fila',
      other: 'Giorni di fila',
    },
  },
  toNextLevel: '%{count} XP al livello %{level}',
  waiting: 'Salvato sul telefono, in attesa di sincronizzazione',
  backToMap: 'Torna alla mappa',
  moments: {
    level: 'Nuovo livello',
    rank: 'Nuovo grado',
    rankFrom: 'Conquistato al livello %{level}',
    badge: 'Nuovo distintivo',
    badgeKept: 'Resta per sempre nel tuo profilo.',
    best: 'Nuovo record personale',
    bestBefore: '%{name}\nPrima: %{value}',
  },
};
