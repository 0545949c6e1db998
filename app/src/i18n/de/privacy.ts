import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  download: 'Meine Daten herunterladen',
  downloadHint: 'Alles, was über dich gespeichert ist, als JSON-Datei',
  delete: {
    title: 'Meine Daten löschen',
    what: 'Damit löschst du dein Konto in all deinen Studios: Fortschritt, XP, Sterne, Herzen, Abzeichen, Bestwerte, Gutscheine und Teilnahmen.',
    when: 'Du wirst sofort überall abgemeldet, und deine Daten werden innerhalb von 24 Stunden gelöscht. Meldest du dich wieder an, beginnst du bei null.',
    soleAdmin: 'Nur du bist hier Admin. Wer soll übernehmen?',
    noSuccessor:
      'Dieses Studio bleibt ohne Admin, bis der Betreiber des Servers jemanden ernennt.',
    question: 'Alle deine Daten löschen?',
    final: 'Das lässt sich nicht rückgängig machen.',
    done: 'Deine Daten werden gelöscht.',
  },
  studio: {
    title: 'Studio-Einstellungen',
    hint: 'Code, Name, Sprache und Zeitzone',
    codeHint: 'Mit diesem Code treten neue Mitglieder bei.',
    newCode: 'Neuer Code',
    newCodeQuestion: 'Studio-Code ersetzen?',
    newCodeEffect:
      'Der alte Code gilt ab sofort nicht mehr. Wer schon dabei ist, bleibt dabei.',
    zoneEffect:
      'Serientage und wöchentliche Kurse richten sich dann nach der neuen Zeitzone.',
  },
  refusals: {},
};
