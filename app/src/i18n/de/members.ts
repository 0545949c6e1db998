import type { members as english } from '../en/members';

export const members: typeof english = {
  title: 'Mitglieder',
  hint: 'Rollen, Guthaben und Fortschritt',
  search: 'Nach Namen suchen',
  noMatch: 'Niemand heißt so',
  unnamed: 'Ohne Namen',
  removed: 'Entfernt',
  progress: 'Fortschritt',
  stagesDone: 'Etappen: %{completed} von %{stages}',
  history: 'Verlauf',
  role: 'Rolle',
  changeRole: 'Rolle ändern',
  rights: {
    member:
      'Mitglieder trainieren und besuchen Kurse. Kurse dieser Person brauchen eine neue Leitung.',
    trainer: 'Trainer leiten Kurse und geben Prämien aus.',
    admin: 'Admins können alles im Studio ändern.',
  },
  remove: 'Aus dem Studio entfernen',
  removeQuestion: '%{name} entfernen?',
  removeEffect:
    'Der Studio-Code gilt für diese Person nicht mehr. Du kannst sie mit allem Erreichten wieder aufnehmen.',
  reinstate: 'Wieder aufnehmen',
  adjust: 'Guthaben anpassen',
  adjustHint:
    'Mit 5 gibst du fünf, mit -5 ziehst du fünf ab. Bei null und beim Herz-Limit ist Schluss.',
  noAmount: 'Gib mindestens einen Betrag ein.',
  balances: {
    xp: 'XP',
    stars: 'Sterne',
    hearts: 'Herzen',
  },
  note: 'Notiz für das Mitglied',
  refusals: {},
};
