import type { people as english } from '../en/people';

export const people: typeof english = {
  boards: { xp: 'Total', week: 'Semaine', activity: 'Activité' },
  boardHints: {
    xp: 'Tous les XP gagnés dans ce studio',
    week: 'XP gagnés depuis lundi',
    activity: 'Séances des 30 derniers jours',
  },
  you: 'Toi',
  unranked: 'Toi · l’équipe n’est pas classée',
  sessions: { one: '%{count} séance', other: '%{count} séances' },
  alone: {
    title: 'Personne d’autre pour l’instant',
    message:
      'Les membres apparaissent ici dès qu’ils rejoignent le studio avec son code.',
  },
  totals: { stages: 'Étapes', sessions: 'Séances', streak: 'Meilleure série' },
  perWeek: 'Étapes et séances par semaine',
  badges: {
    title: 'Badges',
    none: 'Ton studio n’a pas encore créé de badges.',
    earned: 'Obtenu',
    progress: {
      level: 'Niveau %{score} sur %{threshold}',
      streak: 'Série : %{score} sur %{threshold}',
      sessions: 'Séances : %{score} sur %{threshold}',
      stages: 'Étapes : %{score} sur %{threshold}',
    },
  },
  bests: {
    title: 'Records personnels',
    none: 'Note ton résultat après un exercice et ton record s’affichera ici.',
  },
  language: 'Langue',
  studios: {
    title: 'Tes studios',
    current: 'Actuel',
    add: 'Rejoindre ou créer un studio',
  },
  refusals: {},
};
