import type { builder as english } from '../en/builder';

export const builder: typeof english = {
  reorder: 'Réordonner',
  moveUp: 'Monter %{name}',
  moveDown: 'Descendre %{name}',
  optionsFor: 'Options pour %{name}',
  duplicate: 'Dupliquer',
  duplicateNamed: 'Dupliquer %{name}',
  removeNamed: 'Retirer %{name}',
  removed: 'Retiré : %{name}',
  copyOf: '%{name} (copie)',
  status: {
    published: 'Publié',
    draft: 'Brouillon',
    unsaved: 'Non enregistré',
  },
  totals: {
    minutes: 'Minutes',
    xp: 'XP',
  },
  paths: {
    title: 'Parcours',
    hint: 'Étapes, portes et publication',
    yours: 'Tes parcours',
    new: 'Nouveau parcours',
    untitled: 'Parcours sans titre',
    empty: 'Pas encore de parcours',
    emptyHint:
      'Choisis un parcours tout prêt et tes membres s’entraînent dès aujourd’hui.',
    stages: {
      one: '%{count} étape',
      other: '%{count} étapes',
    },
    gates: {
      one: '%{count} porte',
      other: '%{count} portes',
    },
    members: {
      one: '%{count} membre',
      other: '%{count} membres',
    },
  },
  remove: {
    path: 'Supprimer le parcours',
    title: 'Supprimer « %{name} » ?',
    members: {
      one: '%{count} membre suit ce parcours. Ses XP restent acquis et une étape commencée peut être terminée. Cette action est définitive.',
      other:
        '%{count} membres suivent ce parcours. Leurs XP restent acquis et une étape commencée peut être terminée. Cette action est définitive.',
    },
    nobody: 'Aucun membre ne suit ce parcours. Cette action est définitive.',
    done: 'Parcours supprimé',
  },
  starters: {
    title: 'Parcours tout prêts',
    hint: 'Au poids du corps, prêts à publier',
    see: 'Voir les parcours tout prêts',
    intro:
      'Sans matériel. Tu reçois ta propre copie, à vérifier et à modifier avant que les membres la voient.',
    language: 'Langue du parcours',
    minutes: '%{from} à %{to} minutes par étape',
    own: 'Créer plutôt le tien',
    take: 'Utiliser comme brouillon',
  },
  editor: {
    title: 'Modifier le parcours',
    pathTitle: 'Titre du parcours',
    titleExample: 'p. ex. En forme pour l’été',
    entries: 'Étapes et portes',
    options: 'Options du parcours',
    undo: 'Annuler la dernière modification',
    discard: 'Abandonner les modifications',
    publish: 'Publier',
    published: 'Publié. Les membres peuvent commencer.',
    unpublish: 'Dépublier',
    unpublished: 'Le parcours est de nouveau un brouillon.',
    unpublishTitle: 'Masquer ce parcours aux membres ?',
    unpublishMessage:
      'Leur progression est conservée pour le jour où tu le republies.',
    problems: 'Non enregistré : corrige ce qui est en rouge.',
    showProblem: 'Afficher',
    checkEntry: 'Il reste quelque chose à corriger ici.',
    full: 'Un parcours compte au plus %{limit} étapes et portes.',
    notStored:
      'Cet appareil ne peut pas garder tes modifications. Enregistre avant de fermer l’appli.',
  },
  conflict: {
    changed:
      'Un autre admin vient de modifier ce parcours. Vérifie-le, puis réessaie.',
    deleted:
      'Un autre admin a supprimé ce parcours. Tes modifications sont toujours là.',
    keepAsCopy: 'En faire un nouveau parcours',
    replace: 'Remplacer l’autre version',
    replaceTitle: 'Remplacer la version enregistrée ?',
    replaceMessage: 'Les modifications de l’autre admin seront perdues.',
  },
  entry: {
    numbered: {
      stage: 'Étape %{number}',
      gate: 'Porte %{number}',
    },
    title: {
      stage: 'Titre de l’étape',
      gate: 'Titre de la porte',
    },
    add: {
      stage: 'Ajouter une étape',
      gate: 'Ajouter une porte',
    },
    insert: {
      stage: 'Insérer une étape après',
      gate: 'Insérer une porte après',
    },
    toStart: 'Placer au début',
    toEnd: 'Placer à la fin',
    backToPath: 'Retour au parcours',
    gone: 'Cet élément n’est plus dans le parcours',
  },
  gate: {
    minLevel: 'Niveau requis',
    arrival: 'Un nouveau membre arrive ici avec %{xp} XP, au niveau %{level}.',
    missing:
      'Les %{xp} XP manquants viendront des séries, des étapes refaites, des cours ou d’autres parcours.',
    early: 'Prix pour l’ouvrir plus tôt',
    unlockCostStars: 'Étoiles',
    unlockCostHearts: 'Cœurs',
    costHint:
      'Les membres paient avec l’un ou l’autre. Laisse les deux vides et la porte devra se mériter.',
    noCost:
      'Pas de prix : cette porte se mérite, même la boutique ne l’ouvre pas.',
    skipCheaper:
      'C’est moins cher à la boutique : les membres y ouvrent cette porte pour %{price}.',
    heartCap: 'Les membres en ont au plus %{limit}.',
    noExercises:
      'Sans exercice, une porte ouverte se franchit d’un geste et ne rapporte rien.',
  },
  exercises: {
    title: 'Exercices',
    add: 'Ajouter des exercices',
    none: 'Pas encore d’exercice',
    count: {
      one: '%{count} exercice',
      other: '%{count} exercices',
    },
    full: 'La limite de %{limit} exercices est atteinte.',
    details: 'Vidéo et consignes',
  },
  timing: {
    mode: 'Type de série',
    modes: {
      timed: 'Au chrono',
      reps: 'En répétitions',
    },
    sets: 'Séries',
    reps: 'Rép.',
    workSec: 'Effort',
    restSec: 'Repos',
    hint: 'Saisis 90 ou 1:30, ou choisis un modèle :',
    badDuration: 'De 0:05 à 60:00.',
    check: 'Vérifie les séries et les durées.',
    presets: {
      tabata: 'Tabata 20/10 × 8',
      fortyTwenty: '40/20',
      threeByTen: '3 × 10',
    },
  },
  library: {
    title: 'Bibliothèque d’exercices',
    hint: 'Vidéos et consignes',
    entry: 'Exercice',
    new: 'Nouvel exercice',
    empty: 'La bibliothèque est vide',
    emptyHint:
      'Chaque exercice que tu nommes est gardé ici pour la prochaine fois.',
    addBasics: 'Ajouter %{count} exercices de base',
    searchOrName: 'Chercher ou nommer un exercice',
    addNamed: 'Créer « %{name} »',
    noMatch: 'Aucun exercice de ce nom',
    hasVideo: 'Avec vidéo',
    videoOnly: 'Vidéo, sans consignes',
    instructionsOnly: 'Consignes, sans vidéo',
    bare: 'Ni vidéo ni consignes',
    everyUse:
      'Ce que tu enregistres ici s’applique aussitôt à chaque étape et à chaque cours qui utilise cet exercice.',
    name: 'Nom',
    instructions: 'Consignes',
    unit: 'Ce que les membres notent',
    units: {
      none: 'Au choix',
      kg: 'Poids',
      reps: 'Répétitions',
      sec: 'Secondes',
    },
    lowerIsBetter: 'Moins, c’est mieux',
    lowerHint: 'Le record est la valeur la plus basse, comme au sprint.',
  },
  preview: {
    title: 'Aperçu',
    open: 'Voir comme un membre',
    play: 'Essayer comme un membre',
    hint: 'Voici ce que voit un nouveau membre. Touche une étape pour l’essayer. Rien n’est enregistré.',
  },
  reach: {
    title: 'Progression des membres',
    seen: 'L’ont vu',
    firstDone: 'Première étape finie',
    lastDone: 'À l’arrivée',
    reached: 'Atteinte',
    finished: 'Terminée',
    spoken: '%{title} : atteinte par %{reached}, terminée par %{finished}',
    empty: 'Personne n’est encore passé',
    emptyHint:
      'Une fois le parcours publié, tu verras jusqu’où vont les membres et où ils s’arrêtent.',
  },
  issues: {
    needs_stage: 'Ajoute une étape avant de publier.',
    needs_exercise: 'Une étape publiée doit contenir un exercice.',
    starts_with_gate:
      'Un parcours ne peut pas commencer par une porte. Place une étape avant.',
    too_many_exercises:
      'Ce parcours contient trop d’exercices. Coupe-le en deux.',
  },
  refusals: {
    stale_revision:
      'Un autre admin a enregistré ce parcours avant toi. Tes modifications sont toujours là, mais pas enregistrées.',
    name_taken: 'La bibliothèque contient déjà un exercice de ce nom.',
  },
};
