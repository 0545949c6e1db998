import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Ciao, %{name}',
  empty: {
    title: 'Il tuo studio non ha ancora sfide.',
    member:
      'Compariranno qui appena pubblicate. Nel frattempo anche le lezioni danno XP.',
    admin: 'Parti da un percorso già pronto o crea il tuo.',
    classes: 'Vedi le lezioni',
    build: 'Aggiungi il primo percorso',
  },
  level: {
    toNext: '%{xp} XP al livello %{level}',
  },
  streak: {
    days: {
      one: '%{count} giorno di fila',
      other: '%{count} giorni di fila',
    },
    none: 'Inizia una serie',
    due: 'Oggi è ancora da fare',
    done: 'Per oggi è fatta',
    freezes: {
      one: '%{count} salva-serie',
      other: '%{count} salva-serie',
    },
    marks: {
      active: '%{day}: allenamento fatto',
      covered: '%{day}: coperto da un salva-serie',
      missed: '%{day}: nessun allenamento',
      due: '%{day}: oggi, ancora da fare',
      ahead: '%{day}: deve ancora arrivare',
    },
  },
  next: {
    start: 'Prossima tappa',
    resume: 'Continua',
    minutes: 'circa %{count} min',
  },
  paths: {
    choose: 'Percorsi',
    progress: '%{done} su %{total}',
    earlier: {
      one: 'Mostra %{count} tappa precedente',
      other: 'Mostra %{count} tappe precedenti',
    },
  },
  map: {
    stage: 'Tappa %{number}',
    gate: 'Porta %{number}',
    states: {
      locked: 'Bloccata',
      available: 'Disponibile',
      underWay: 'In corso',
      completed: 'Completata',
    },
    exercises: {
      one: '%{count} esercizio',
      other: '%{count} esercizi',
    },
    doneOf: '%{done} su %{total}',
    afterStage: 'Dopo la tappa %{number}',
    afterGate: 'Dopo la porta',
    stagesMissing: {
      one: 'Ancora %{count} tappa',
      other: 'Ancora %{count} tappe',
    },
    pass: 'Tocca per passare',
    openNow: 'Apri subito per',
    or: 'o',
    finish: 'Traguardo',
  },
  finished: {
    title: 'Percorso completato!',
    message: 'Puoi ripetere ogni tappa',
  },
  refusals: {},
};
