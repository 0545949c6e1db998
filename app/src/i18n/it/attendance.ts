import type { attendance as english } from '../en/attendance';

export const attendance: typeof english = {
  title: 'Presenze',
  hint: 'Chi è venuto e chi manca da tempo',
  unnamed: 'Ancora senza nome',
  search: 'Cerca per nome',
  noMatch: 'Nessun risultato',
  noMatchHint:
    'Controlla come l’hai scritto. Qui compare chi si è unito allo studio.',
  console: {
    startNow: 'Avvia subito una sessione',
    defaultTitle: 'Allenamento di gruppo',
    open: 'In diretta e in partenza',
    noneOpen:
      'Niente in corso. Le sessioni in programma compaiono qui poco prima dell’inizio.',
    live: 'In diretta',
    soon: 'Inizia a breve',
    needRollCall: 'Appello da fare',
    needTrainer: 'Manca il trainer',
    manage: 'Gestisci',
    schedule: 'Programma una sessione',
    timetable: 'Orario',
  },
  rollCall: {
    title: 'Appello',
    regular: 'Viene spesso',
    joinedAt: 'Ingresso alle %{time}',
    neverStarted:
      'Nessuno ha avviato questa sessione. Spunta chi c’era e conferma per accreditarla.',
    confirm: 'Conferma l’appello',
    notSaved: 'Salvataggio non riuscito per %{name}. %{reason}',
  },
  views: {
    sessions: 'Sessioni',
    members: 'Membri',
    series: 'Serie',
    inactive: 'Inattivi',
    export: 'Esporta',
  },
  noSessions: 'Ancora nessuna sessione',
  noSessionsHint: 'Le sessioni compaiono qui una volta terminate.',
  noSeries: 'Nessuna serie si è ancora svolta',
  seriesHint: 'Quanto è stata piena ogni serie nelle ultime otto settimane.',
  average: 'In media %{average}',
  averageOf: 'In media %{average} posti su %{capacity}',
  noInactive: 'Si allenano tutti',
  inactiveHint: 'Qui compare chi non si allena da 14 giorni.',
  lastActive: 'Ultimo allenamento: %{day}',
  neverActive: 'Ancora nessun allenamento',
  classes: {
    one: '%{count} sessione',
    other: '%{count} sessioni',
  },
  credited: 'Accreditata',
  notCredited: 'Non accreditata',
  export: {
    hint: 'Un file CSV per un foglio di calcolo nella tua lingua.',
    firstDate: 'Primo giorno',
    lastDate: 'Ultimo giorno',
    range:
      'L’ultimo giorno non può precedere il primo; al massimo %{days} giorni.',
    save: 'Salva CSV',
  },
  refusals: {},
};
