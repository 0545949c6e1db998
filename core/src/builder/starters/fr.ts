import type { StarterTexts } from './catalogue';

export const fr: StarterTexts = {
  movements: {
    squat: [
      'Squat',
      'Pieds écartés à la largeur des épaules. Pousse les hanches en arrière et descends, talons au sol et buste droit, puis redresse-toi.',
    ],
    jumpSquat: [
      'Squat sauté',
      'Descends en squat, puis saute à la verticale. Réceptionne-toi en souplesse, genoux fléchis. Plus facile : monte sur les pointes sans sauter.',
    ],
    lunge: [
      'Fente arrière',
      'Recule d’un grand pas et descends le genou près du sol. Remonte en poussant sur le talon avant, puis change de jambe. Chaque jambe compte pour une répétition.',
    ],
    wallSit: [
      'Chaise',
      'Dos au mur, descends jusqu’à avoir les genoux à angle droit, au-dessus des chevilles. Continue à respirer. Plus facile : reste plus haut.',
    ],
    gluteBridge: [
      'Pont fessier',
      'Sur le dos, pieds à plat. Monte le bassin jusqu’à aligner genoux, hanches et épaules, puis redescends lentement.',
    ],
    calfRaise: [
      'Montée sur pointes',
      'Debout, monte sur la pointe des pieds. Tiens un instant, puis redescends lentement. Une main au mur aide à garder l’équilibre.',
    ],
    kneePushUp: [
      'Pompes sur les genoux',
      'Mains sous les épaules, genoux au sol, bassin aligné. Descends la poitrine, coudes près du corps, puis repousse le sol.',
    ],
    pushUp: [
      'Pompes',
      'Garde le corps aligné de la tête aux talons. Descends la poitrine près du sol, puis remonte. Plus facile : sur les genoux.',
    ],
    plank: [
      'Planche',
      'En appui sur les avant-bras, coudes sous les épaules. Gaine le ventre et les fessiers en respirant. Arrête si le bassin s’affaisse.',
    ],
    sidePlank: [
      'Planche latérale',
      'Coude sous l’épaule, bassin haut, corps aligné. Change de côté à chaque série. Plus facile : pose le genou du dessous.',
    ],
    birdDog: [
      'Bird dog',
      'À quatre pattes, tends un bras et la jambe opposée. Garde le bassin stable, puis change de côté. Chaque côté compte pour une répétition.',
    ],
    deadBug: [
      'Dead bug',
      'Sur le dos, bras et genoux levés. Descends lentement un bras et la jambe opposée, bas du dos au sol. Chaque côté compte pour une répétition.',
    ],
    superman: [
      'Extension dorsale',
      'Sur le ventre, bras devant toi. Décolle légèrement bras et jambes, regard au sol. Tiens un instant, puis repose.',
    ],
    crunch: [
      'Crunch',
      'Sur le dos, genoux fléchis. Expire et décolle les omoplates du sol. Ne tire pas sur la nuque.',
    ],
    march: [
      'Marche sur place',
      'Le dos droit, lève les genoux tour à tour en balançant les bras. Garde un rythme qui te permet de parler.',
    ],
    jumpingJack: [
      'Jumping jack',
      'Saute en écartant les pieds et en levant les bras, puis reviens. Plus facile : fais un pas de côté sans sauter.',
    ],
    highKnees: [
      'Montées de genoux',
      'Cours sur place en montant les genoux à hauteur des hanches. Garde le buste droit et des appuis légers.',
    ],
    mountainClimber: [
      'Grimpeur',
      'En position de pompe, ramène les genoux vers la poitrine tour à tour. Épaules au-dessus des mains, bassin bas.',
    ],
    burpee: [
      'Burpee',
      'Accroupis-toi, pose les mains et saute en planche. Ramène les pieds et termine par un saut. Plus facile : fais des pas sans sauter.',
    ],
  },
  paths: {
    foundations: {
      title: 'Bon départ',
      about:
        'Les bases pour tout le corps, du premier squat aux vraies pompes.',
      entries: [
        'Premiers pas',
        'Le bon geste',
        'Appuis solides',
        'Premier test',
        'Jambes fortes',
        'Pousser et tenir',
        'De la tête aux pieds',
        'Test de force',
        'Le circuit complet',
      ],
    },
    core: {
      title: 'Gainage solide',
      about:
        'Un travail calme et contrôlé du ventre et du dos, jusqu’à une longue planche.',
      entries: [
        'Trouve ton centre',
        'Ventre et dos',
        'Tiens bon',
        '45 secondes de planche',
        'Flancs solides',
        'Stable en mouvement',
        'Ceinture de fer',
        'La longue planche',
      ],
    },
    cardio: {
      title: 'Ascension cardio',
      about:
        'Des intervalles aux pauses de plus en plus courtes, jusqu’au Tabata.',
      entries: [
        'Mise en route',
        'Trente-trente',
        'Trouve ton rythme',
        'Une minute de burpees',
        'Pauses plus courtes',
        'Décollage',
        'Premier Tabata',
        'Le sommet',
      ],
    },
  },
};
