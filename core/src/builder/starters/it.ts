import type { StarterTexts } from './catalogue';

export const it: StarterTexts = {
  movements: {
    squat: [
      'Squat',
      'Piedi alla larghezza delle spalle. Porta il bacino indietro e in basso, con i talloni a terra e il petto alto, poi risali.',
    ],
    jumpSquat: [
      'Squat con salto',
      'Scendi in squat e salta verso l’alto. Atterra morbido, a ginocchia piegate. Più facile: sali sulle punte senza saltare.',
    ],
    lunge: [
      'Affondo indietro',
      'Fai un passo indietro e porta il ginocchio quasi a terra. Risali spingendo sul tallone davanti e cambia gamba. Ogni gamba vale una ripetizione.',
    ],
    wallSit: [
      'Sedia al muro',
      'Con la schiena al muro, scendi finché le ginocchia sono ad angolo retto, sopra le caviglie. Continua a respirare. Più facile: resta più in alto.',
    ],
    gluteBridge: [
      'Ponte per i glutei',
      'Sdraiati sulla schiena con i piedi a terra. Solleva il bacino fino ad allineare ginocchia, anche e spalle, poi scendi piano.',
    ],
    calfRaise: [
      'Sollevamento sulle punte',
      'In piedi, sali sulle punte. Tieni un attimo, poi scendi piano. Una mano al muro aiuta l’equilibrio.',
    ],
    kneePushUp: [
      'Piegamenti sulle ginocchia',
      'Mani sotto le spalle, ginocchia a terra, bacino in linea. Abbassa il petto con i gomiti vicini al corpo, poi spingi.',
    ],
    pushUp: [
      'Piegamenti',
      'Tieni il corpo in linea dalla testa ai talloni. Porta il petto quasi a terra, poi spingi. Più facile: sulle ginocchia.',
    ],
    plank: [
      'Plank',
      'Appoggiati sugli avambracci, con i gomiti sotto le spalle. Contrai addome e glutei e respira. Fermati se il bacino cede.',
    ],
    sidePlank: [
      'Plank laterale',
      'Gomito sotto la spalla, bacino alto, corpo in linea. Cambia lato a ogni serie. Più facile: appoggia il ginocchio sotto.',
    ],
    birdDog: [
      'Bird dog',
      'A quattro zampe, allunga un braccio e la gamba opposta. Tieni fermo il bacino, poi cambia lato. Ogni lato vale una ripetizione.',
    ],
    deadBug: [
      'Dead bug',
      'Sulla schiena, braccia e ginocchia in alto. Abbassa piano un braccio e la gamba opposta, con la zona lombare a terra. Ogni lato vale una ripetizione.',
    ],
    superman: [
      'Estensione dorsale',
      'A pancia in giù, braccia in avanti. Solleva un po’ braccia e gambe guardando a terra. Tieni un attimo e scendi.',
    ],
    crunch: [
      'Crunch',
      'Sulla schiena, ginocchia piegate. Espira e stacca le scapole da terra. Non tirare il collo.',
    ],
    march: [
      'Marcia sul posto',
      'Con la schiena dritta, alza le ginocchia a turno e muovi le braccia. Tieni un ritmo che ti lasci parlare.',
    ],
    jumpingJack: [
      'Jumping jack',
      'Salta aprendo le gambe e portando le braccia in alto, poi richiudi. Più facile: un passo di lato senza saltare.',
    ],
    highKnees: [
      'Corsa a ginocchia alte',
      'Corri sul posto portando le ginocchia all’altezza delle anche. Tieni il busto dritto e i piedi leggeri.',
    ],
    mountainClimber: [
      'Mountain climber',
      'In posizione di piegamento, porta le ginocchia al petto a turno. Spalle sopra le mani, bacino basso.',
    ],
    burpee: [
      'Burpee',
      'Accovacciati, appoggia le mani e salta in plank. Torna avanti e chiudi con un salto. Più facile: passi al posto dei salti.',
    ],
  },
  paths: {
    foundations: {
      title: 'Partenza forte',
      about: 'Le basi per tutto il corpo, dal primo squat ai veri piegamenti.',
      entries: [
        'Primi passi',
        'La tecnica giusta',
        'Appoggi saldi',
        'Primo test',
        'Gambe forti',
        'Spingi e tieni',
        'Dalla testa ai piedi',
        'Test di forza',
        'Il circuito completo',
      ],
    },
    core: {
      title: 'Core solido',
      about:
        'Lavoro calmo e controllato per addome e schiena, fino a un lungo plank.',
      entries: [
        'Trova il centro',
        'Addome e schiena',
        'Tieni duro',
        '45 secondi di plank',
        'Fianchi forti',
        'Stabile in movimento',
        'Addome di ferro',
        'Il lungo plank',
      ],
    },
    cardio: {
      title: 'Scalata cardio',
      about: 'Intervalli con pause sempre più brevi, fino al Tabata.',
      entries: [
        'Scalda il motore',
        'Trenta e trenta',
        'Trova il ritmo',
        'Un minuto di burpee',
        'Pause più brevi',
        'Decollo',
        'Primo Tabata',
        'La vetta',
      ],
    },
  },
};
