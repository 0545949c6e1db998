import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  waiting: {
    one: '%{count} esercizio da sincronizzare',
    other: '%{count} esercizi da sincronizzare',
  },
  waitingShort: 'Da sincronizzare',
  understood: 'Ho capito',
  refused: {
    stage_locked:
      '«%{title}» era ancora bloccata quando è arrivato il tuo allenamento. Resta su questo telefono e conterà appena la tappa si apre.',
    not_found:
      'Il tuo allenamento in «%{title}» non è stato contato, perché il tuo studio non conosce questa versione della tappa. Tutto il resto è salvato.',
    invalid_input:
      'Un esercizio di «%{title}» è arrivato danneggiato e non è stato contato. Tutto il resto è salvato.',
  },
  signOut: {
    title: 'Uscire senza aver inviato tutto?',
    message: {
      one: '%{count} esercizio non è ancora arrivato al tuo studio. Conterà solo quando accederai di nuovo da questo telefono.',
      other:
        '%{count} esercizi non sono ancora arrivati al tuo studio. Conteranno solo quando accederai di nuovo da questo telefono.',
    },
    confirm: 'Esci comunque',
    stay: 'Mantieni l’accesso',
  },
  videos: {
    downloadLabel: 'Scarica i video di %{title}',
    kept: 'Video offline: %{kept} su %{total}',
    stop: 'Interrompi il download',
    ready: 'Pronto offline',
    free: 'Libera spazio',
    freeTitle: 'Rimuovere i video di questo percorso?',
    freeMessage:
      'Occupano %{megabytes} MB. I tuoi progressi restano e i timer funzionano ancora offline. I video usati da un altro percorso scaricato vengono conservati.',
    failed:
      'Il download si è interrotto. Controlla il segnale e lo spazio libero, poi riprova.',
    needsHttps: 'L’uso offline richiede un indirizzo HTTPS.',
  },
  refusals: {},
};
