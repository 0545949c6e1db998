import type { builder as english } from '../en/builder';

export const builder: typeof english = {
  reorder: 'Riordina',
  moveUp: 'Sposta su %{name}',
  moveDown: 'Sposta giù %{name}',
  optionsFor: 'Opzioni per %{name}',
  duplicate: 'Duplica',
  duplicateNamed: 'Duplica %{name}',
  removeNamed: 'Rimuovi %{name}',
  removed: 'Rimosso: %{name}',
  copyOf: '%{name} (copia)',
  status: {
    published: 'Pubblicato',
    draft: 'Bozza',
    unsaved: 'Non salvato',
  },
  totals: {
    minutes: 'Minuti',
    xp: 'XP',
  },
  paths: {
    title: 'Percorsi',
    hint: 'Tappe, porte e pubblicazione',
    yours: 'I tuoi percorsi',
    new: 'Nuovo percorso',
    untitled: 'Percorso senza titolo',
    empty: 'Ancora nessun percorso',
    emptyHint:
      'Scegli un percorso già pronto e i tuoi membri possono allenarsi oggi stesso.',
    stages: {
      one: '%{count} tappa',
      other: '%{count} tappe',
    },
    gates: {
      one: '%{count} porta',
      other: '%{count} porte',
    },
    members: {
      one: '%{count} membro',
      other: '%{count} membri',
    },
  },
  remove: {
    path: 'Elimina il percorso',
    title: 'Eliminare «%{name}»?',
    members: {
      one: '%{count} membro è su questo percorso. Mantiene i suoi XP e può finire una tappa già iniziata. Non si può annullare.',
      other:
        '%{count} membri sono su questo percorso. Mantengono i loro XP e possono finire una tappa già iniziata. Non si può annullare.',
    },
    nobody: 'Nessun membro è su questo percorso. Non si può annullare.',
    done: 'Percorso eliminato',
  },
  starters: {
    title: 'Percorsi già pronti',
    hint: 'A corpo libero, pronti da pubblicare',
    see: 'Vedi i percorsi già pronti',
    intro:
      'Senza attrezzi. Ricevi una copia tutta tua, da controllare e modificare prima che i membri la vedano.',
    language: 'Lingua del percorso',
    minutes: '%{from}–%{to} minuti per tappa',
    own: 'Crea invece il tuo',
    take: 'Usa come bozza',
  },
  editor: {
    title: 'Modifica percorso',
    pathTitle: 'Titolo del percorso',
    titleExample: 'es. In forma per l’estate',
    entries: 'Tappe e porte',
    options: 'Opzioni del percorso',
    undo: 'Annulla l’ultima modifica',
    discard: 'Scarta le modifiche',
    publish: 'Pubblica',
    published: 'Pubblicato. I membri possono iniziare.',
    unpublish: 'Ritira',
    unpublished: 'Il percorso è di nuovo una bozza.',
    unpublishTitle: 'Nascondere il percorso ai membri?',
    unpublishMessage:
      'I loro progressi restano per quando lo pubblichi di nuovo.',
    problems: 'Non salvato: correggi ciò che è in rosso.',
    showProblem: 'Mostra',
    checkEntry: 'Qui c’è ancora qualcosa da correggere.',
    full: 'Un percorso ha al massimo %{limit} tappe e porte.',
    notStored:
      'Questo dispositivo non riesce a conservare le modifiche. Salva prima di chiudere l’app.',
  },
  conflict: {
    changed:
      'Un altro admin ha appena modificato questo percorso. Controllalo e riprova.',
    deleted:
      'Un altro admin ha eliminato questo percorso. Le tue modifiche sono ancora qui.',
    keepAsCopy: 'Tieni la mia come nuovo percorso',
    replace: 'Sostituisci l’altra versione',
    replaceTitle: 'Sostituire la versione salvata?',
    replaceMessage: 'Le modifiche dell’altro admin andranno perse.',
  },
  entry: {
    numbered: {
      stage: 'Tappa %{number}',
      gate: 'Porta %{number}',
    },
    title: {
      stage: 'Titolo della tappa',
      gate: 'Titolo della porta',
    },
    add: {
      stage: 'Aggiungi tappa',
      gate: 'Aggiungi porta',
    },
    insert: {
      stage: 'Inserisci una tappa dopo',
      gate: 'Inserisci una porta dopo',
    },
    toStart: 'Sposta all’inizio',
    toEnd: 'Sposta alla fine',
    backToPath: 'Torna al percorso',
    gone: 'Non fa più parte del percorso',
  },
  gate: {
    minLevel: 'Livello richiesto',
    arrival: 'Un nuovo membro arriva qui con %{xp} XP, al livello %{level}.',
    missing:
      'Gli altri %{xp} XP devono venire da serie, tappe ripetute, lezioni o altri percorsi.',
    early: 'Costo per aprirla prima',
    unlockCostStars: 'Stelle',
    unlockCostHearts: 'Cuori',
    costHint:
      'I membri pagano con una delle due valute. Se lasci vuote entrambe, la porta va guadagnata.',
    noCost:
      'Nessun costo: questa porta va guadagnata e nemmeno il negozio la apre.',
    skipCheaper:
      'Nel negozio costa meno: i membri possono aprire questa porta con %{price}.',
    heartCap: 'I membri ne hanno al massimo %{limit}.',
    noExercises:
      'Senza esercizi, una porta aperta si supera con un tocco e non dà premi.',
  },
  exercises: {
    title: 'Esercizi',
    add: 'Aggiungi esercizi',
    none: 'Ancora nessun esercizio',
    count: {
      one: '%{count} esercizio',
      other: '%{count} esercizi',
    },
    full: 'Hai raggiunto il limite di %{limit} esercizi.',
    details: 'Video e istruzioni',
  },
  timing: {
    mode: 'Tipo di serie',
    modes: {
      timed: 'A tempo',
      reps: 'A ripetizioni',
    },
    sets: 'Serie',
    reps: 'Rip.',
    workSec: 'Lavoro',
    restSec: 'Pausa',
    hint: 'Scrivi i tempi come 90 o 1:30, o scegli uno schema:',
    badDuration: 'Da 0:05 a 60:00.',
    check: 'Controlla serie e tempi.',
    presets: {
      tabata: 'Tabata 20/10 × 8',
      fortyTwenty: '40/20',
      threeByTen: '3 × 10',
    },
  },
  library: {
    title: 'Libreria di esercizi',
    hint: 'Video e istruzioni',
    entry: 'Esercizio',
    new: 'Nuovo esercizio',
    empty: 'La libreria è vuota',
    emptyHint:
      'Ogni esercizio a cui dai un nome resta qui per la prossima volta.',
    addBasics: 'Aggiungi %{count} esercizi di base',
    searchOrName: 'Cerca o crea un esercizio',
    addNamed: 'Crea «%{name}»',
    noMatch: 'Nessun esercizio con questo nome',
    hasVideo: 'Con video',
    videoOnly: 'Video, senza istruzioni',
    instructionsOnly: 'Istruzioni, senza video',
    bare: 'Né video né istruzioni',
    everyUse:
      'Quello che salvi qui vale subito in ogni tappa e lezione che usa questo esercizio.',
    name: 'Nome',
    instructions: 'Istruzioni',
    unit: 'Cosa annotano i membri',
    units: {
      none: 'A scelta',
      kg: 'Peso',
      reps: 'Ripetizioni',
      sec: 'Secondi',
    },
    lowerIsBetter: 'Meno è meglio',
    lowerHint: 'Il record è il valore più basso, come in uno scatto.',
  },
  preview: {
    title: 'Anteprima',
    open: 'Vedi come un membro',
    play: 'Prova come un membro',
    hint: 'Ecco cosa vede un nuovo membro. Tocca una tappa per provarla. Non viene registrato nulla.',
  },
  reach: {
    title: 'Progressi dei membri',
    seen: 'L’hanno visto',
    firstDone: 'Prima tappa finita',
    lastDone: 'Al traguardo',
    reached: 'Raggiunta',
    finished: 'Completata',
    spoken: '%{title}: raggiunta da %{reached}, completata da %{finished}',
    empty: 'Non è ancora passato nessuno',
    emptyHint:
      'Una volta pubblicato il percorso, vedrai fin dove arrivano i membri e dove si fermano.',
  },
  issues: {
    needs_stage: 'Aggiungi una tappa prima di pubblicare.',
    needs_exercise: 'Una tappa pubblicata deve avere un esercizio.',
    starts_with_gate:
      'Un percorso non può iniziare con una porta. Metti prima una tappa.',
    too_many_exercises: 'Questo percorso ha troppi esercizi. Dividilo in due.',
  },
  refusals: {
    stale_revision:
      'Un altro admin ha salvato questo percorso prima di te. Le tue modifiche sono ancora qui, ma non salvate.',
    name_taken: 'Nella libreria c’è già un esercizio con questo nome.',
  },
};
