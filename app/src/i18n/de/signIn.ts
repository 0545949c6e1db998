import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  lead: 'Meistere die Challenges deines Studios, Etappe für Etappe.',
  email: 'E-Mail',
  sendCode: 'Code senden',
  codeTitle: 'Schau in dein Postfach',
  codeLead: 'Wir haben einen Code an %{email} geschickt. Er gilt 10 Minuten.',
  code: '6-stelliger Code',
  submit: 'Anmelden',
  sendAgain: 'Neuen Code senden',
  sentAgain: 'Ein neuer Code ist unterwegs.',
  privacy: 'Datenschutzerklärung',
  signOut: 'Abmelden',
  demo: {
    accounts: 'Beispielkonto ausprobieren',
    code: 'Diese Demo verschickt keine E-Mails. Gib %{code} ein.',
    studioCode: 'Das Beispielstudio hat den Code %{code}.',
  },
  name: {
    title: 'Wie heißt du?',
    lead: 'Dein Studio sieht diesen Namen in Kursen und in der Rangliste.',
    label: 'Anzeigename',
  },
  studio: {
    title: 'Finde dein Studio',
    lead: 'Challenges, Kurse und Belohnungen kommen von deinem Studio.',
  },
  join: {
    way: 'Beitreten',
    wayHint: 'Ich habe einen Code',
    code: 'Studio-Code',
    hint: 'Frag deinen Trainer oder am Empfang.',
    unknown: 'Kein Studio hat diesen Code. Prüfe ihn und versuch es erneut.',
    submit: 'Studio beitreten',
  },
  create: {
    way: 'Erstellen',
    wayHint: 'Ich leite ein Studio',
    name: 'Name des Studios',
    language: 'Standardsprache',
    submit: 'Studio erstellen',
  },
  issues: {
    studio_code: 'Ein Studio-Code hat 6 Buchstaben oder Ziffern.',
  },
  refusals: {},
};
