import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Salut, %{name}',
  empty: {
    title: 'Ton studio n’a pas encore de défis.',
    member:
      'Ils apparaîtront ici dès leur publication. En attendant, les cours rapportent aussi des XP.',
    admin: 'Pars d’un parcours tout prêt ou crée le tien.',
    classes: 'Voir les cours',
    build: 'Ajouter un premier parcours',
  },
  level: {
    toNext: '%{xp} XP avant le niveau %{level}',
  },
  streak: {
    days: {
      one: '%{count} jour de suite',
      other: '%{count} jours de suite',
    },
    none: 'Lance une série',
    due: 'Encore à faire aujourd’hui',
    done: 'C’est fait pour aujourd’hui',
    freezes: {
      one: '%{count} gel de série',
      other: '%{count} gels de série',
    },
    marks: {
      active: '%{day} : entraînement fait',
      covered: '%{day} : couvert par un gel',
      missed: '%{day} : pas d’entraînement',
      due: '%{day} : aujourd’hui, encore à faire',
      ahead: '%{day} : à venir',
    },
  },
  next: {
    start: 'À suivre',
    resume: 'Continuer',
    minutes: 'env. %{count} min',
  },
  paths: {
    choose: 'Parcours',
    progress: '%{done} sur %{total}',
    earlier: {
      one: 'Voir %{count} étape précédente',
      other: 'Voir %{count} étapes précédentes',
    },
  },
  map: {
    stage: 'Étape %{number}',
    gate: 'Porte %{number}',
    states: {
      locked: 'Verrouillée',
      available: 'Disponible',
      underWay: 'En cours',
      completed: 'Terminée',
    },
    exercises: {
      one: '%{count} exercice',
      other: '%{count} exercices',
    },
    doneOf: '%{done} sur %{total}',
    afterStage: 'Après l’étape %{number}',
    afterGate: 'Après la porte',
    stagesMissing: {
      one: 'Encore %{count} étape',
      other: 'Encore %{count} étapes',
    },
    pass: 'Touche pour la franchir',
    openNow: 'Ouvrir pour',
    or: 'ou',
    finish: 'Arrivée',
  },
  finished: {
    title: 'Parcours terminé !',
    message: 'Tu peux refaire chaque étape',
  },
  refusals: {},
};
