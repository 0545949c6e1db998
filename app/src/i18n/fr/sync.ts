import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  waiting: {
    one: '%{count} exercice à synchroniser',
    other: '%{count} exercices à synchroniser',
  },
  waitingShort: 'À synchroniser',
  understood: 'Compris',
  refused: {
    stage_locked:
      '« %{title} » était encore verrouillée à l’arrivée de ton entraînement. Il reste sur ce téléphone et comptera dès que l’étape s’ouvrira.',
    not_found:
      'Ton entraînement dans « %{title} » n’a pas pu compter, car ton studio ne connaît pas cette version de l’étape. Tout le reste est enregistré.',
    invalid_input:
      'Un exercice de « %{title} » est arrivé endommagé et n’a pas pu compter. Tout le reste est enregistré.',
  },
  signOut: {
    title: 'Te déconnecter sans avoir tout envoyé ?',
    message: {
      one: '%{count} exercice n’est pas encore arrivé à ton studio. Il ne comptera qu’à ta prochaine connexion sur ce téléphone.',
      other:
        '%{count} exercices ne sont pas encore arrivés à ton studio. Ils ne compteront qu’à ta prochaine connexion sur ce téléphone.',
    },
    confirm: 'Me déconnecter quand même',
    stay: 'Garder ma session',
  },
  videos: {
    downloadLabel: 'Télécharger les vidéos de %{title}',
    kept: 'Vidéos hors ligne : %{kept} sur %{total}',
    stop: 'Arrêter le téléchargement',
    ready: 'Prêt hors ligne',
    free: 'Libérer de l’espace',
    freeTitle: 'Supprimer les vidéos de ce parcours ?',
    freeMessage:
      'Elles occupent %{megabytes} Mo. Ta progression reste et les minuteurs fonctionnent toujours hors ligne. Les vidéos d’un autre parcours téléchargé sont conservées.',
    failed:
      'Le téléchargement s’est arrêté. Vérifie ton réseau et l’espace libre, puis réessaie.',
    needsHttps: 'Le mode hors ligne demande une adresse HTTPS.',
  },
  refusals: {},
};
