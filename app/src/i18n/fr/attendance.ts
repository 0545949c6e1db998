import type { attendance as english } from '../en/attendance';

export const attendance: typeof english = {
  title: 'Présences',
  hint: 'Qui est venu, et qui ne vient plus',
  unnamed: 'Pas encore de nom',
  search: 'Rechercher par nom',
  noMatch: 'Aucun résultat',
  noMatchHint:
    'Vérifie l’orthographe. Les personnes apparaissent ici après avoir rejoint le studio.',
  console: {
    startNow: 'Lancer une séance',
    defaultTitle: 'Entraînement collectif',
    open: 'En direct et imminentes',
    noneOpen:
      'Rien en cours. Les séances prévues apparaissent ici peu avant leur début.',
    live: 'En direct',
    soon: 'Commence bientôt',
    needRollCall: 'Appel à faire',
    needTrainer: 'Coach à désigner',
    manage: 'Gérer',
    schedule: 'Planifier une séance',
    timetable: 'Planning',
  },
  rollCall: {
    title: 'Appel',
    regular: 'Vient souvent',
    joinedAt: 'A rejoint à %{time}',
    neverStarted:
      'Personne n’a lancé cette séance. Coche les personnes présentes et confirme pour les créditer.',
    confirm: 'Confirmer l’appel',
    notSaved: 'Échec de l’enregistrement pour %{name}. %{reason}',
  },
  views: {
    sessions: 'Séances',
    members: 'Membres',
    series: 'Séries',
    inactive: 'Inactifs',
    export: 'Export',
  },
  noSessions: 'Pas encore de séance',
  noSessionsHint: 'Les séances apparaissent ici une fois terminées.',
  noSeries: 'Aucune série n’a encore eu lieu',
  seriesHint: 'Le remplissage de chaque série sur les huit dernières semaines.',
  average: '%{average} en moyenne',
  averageOf: '%{average} places sur %{capacity} en moyenne',
  noInactive: 'Tout le monde s’entraîne',
  inactiveHint:
    'Les membres sans entraînement depuis 14 jours apparaissent ici.',
  lastActive: 'Dernier entraînement : %{day}',
  neverActive: 'Pas encore d’entraînement',
  classes: {
    one: '%{count} séance',
    other: '%{count} séances',
  },
  credited: 'Créditée',
  notCredited: 'Non créditée',
  export: {
    hint: 'Un fichier CSV pour un tableur dans ta langue.',
    firstDate: 'Premier jour',
    lastDate: 'Dernier jour',
    range:
      'Choisis un dernier jour égal ou postérieur au premier, sur %{days} jours au plus.',
    save: 'Enregistrer le CSV',
  },
  refusals: {},
};
