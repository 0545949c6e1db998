import type { attendance as english } from '../en/attendance';

export const attendance: typeof english = {
  title: 'Anwesenheit',
  hint: 'Wer da war und wer länger fehlt',
  unnamed: 'Noch ohne Namen',
  search: 'Nach Namen suchen',
  noMatch: 'Niemand gefunden',
  noMatchHint:
    'Prüfe die Schreibweise. Hier erscheint, wer dem Studio beigetreten ist.',
  console: {
    startNow: 'Kurs jetzt starten',
    defaultTitle: 'Gruppentraining',
    open: 'Live und gleich dran',
    noneOpen:
      'Gerade läuft nichts. Geplante Kurse erscheinen hier kurz vor Beginn.',
    live: 'Live',
    soon: 'Beginnt gleich',
    needRollCall: 'Anwesenheit fehlt',
    needTrainer: 'Trainer gesucht',
    manage: 'Verwalten',
    schedule: 'Kurs planen',
    timetable: 'Kursplan',
  },
  rollCall: {
    title: 'Anwesenheitsliste',
    regular: 'Stammgast',
    joinedAt: 'Dabei seit %{time}',
    neverStarted:
      'Dieser Kurs wurde nicht gestartet. Hake ab, wer da war, und bestätige, damit er gutgeschrieben wird.',
    confirm: 'Liste bestätigen',
    notSaved: '%{name} wurde nicht gespeichert. %{reason}',
  },
  views: {
    sessions: 'Kurse',
    members: 'Mitglieder',
    series: 'Serien',
    inactive: 'Inaktiv',
    export: 'Export',
  },
  noSessions: 'Noch keine Kurse',
  noSessionsHint: 'Kurse erscheinen hier, sobald sie beendet sind.',
  noSeries: 'Noch keine Serie gelaufen',
  seriesHint:
    'So voll waren die wöchentlichen Serien in den letzten acht Wochen.',
  average: 'Im Schnitt %{average}',
  averageOf: 'Im Schnitt %{average} von %{capacity} Plätzen',
  noInactive: 'Alle trainieren',
  inactiveHint: 'Hier erscheint, wer seit 14 Tagen nicht trainiert hat.',
  lastActive: 'Zuletzt trainiert: %{day}',
  neverActive: 'Noch nicht trainiert',
  classes: {
    one: '%{count} Kurs',
    other: '%{count} Kurse',
  },
  credited: 'Gezählt',
  notCredited: 'Nicht gezählt',
  export: {
    hint: 'Eine CSV-Datei für eine Tabellenkalkulation in deiner Sprache.',
    firstDate: 'Erster Tag',
    lastDate: 'Letzter Tag',
    range:
      'Der letzte Tag darf nicht vor dem ersten liegen; höchstens %{days} Tage.',
    save: 'CSV speichern',
  },
  refusals: {},
};
