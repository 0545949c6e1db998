import type { reward as english } from '../en/reward';

export const reward: typeof english = {
  headline: {
    stage: 'Étape terminée !',
    class: 'Cours terminé !',
    path: 'Parcours terminé !',
  },
  gain: '+%{count} XP',
  lines: {
    exercise: {
      one: '%{count} exercice',
      other: '%{count} exercices',
    },
    stage: 'Bonus d’étape',
    session: 'Cours',
    streak: 'Bonus de série',
  },
  nothingPaid: 'Pas d’XP cette fois, mais l’entraînement compte.',
  tiles: {
    xp: 'XP',
    stars: {
      one: 'Étoile',
      other: 'Étoiles',
    },
    hearts: {
      one: 'Cœur',
      other: 'Cœurs',
    },
    streak: {
      one: 'Jour de suite',
      other: 'Jours de suite',
    },
  },
  toNextLevel: '%{count} XP avant le niveau %{level}',
  waiting: 'Enregistré sur ce téléphone, en attente de synchro',
  backToMap: 'Retour à la carte',
  moments: {
    level: 'Niveau supérieur',
    rank: 'Nouveau rang',
    rankFrom: 'Obtenu au niveau %{level}',
    badge: 'Nouveau badge',
    badgeKept: 'Il reste dans ton profil pour toujours.',
    best: 'Nouveau record personnel',
    bestBefore: '%{name}\nAvant : %{value}',
  },
};
