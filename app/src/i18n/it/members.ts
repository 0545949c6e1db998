import type { members as english } from '../en/members';

export const members: typeof english = {
  title: 'Membri',
  hint: 'Ruoli, saldi e progressi',
  search: 'Cerca per nome',
  noMatch: 'Nessuno ha questo nome',
  unnamed: 'Senza nome',
  removed: 'Accesso revocato',
  progress: 'Progressi',
  stagesDone: 'Tappe: %{completed} su %{stages}',
  history: 'Cronologia',
  role: 'Ruolo',
  changeRole: 'Cambia ruolo',
  rights: {
    member:
      'I membri si allenano e seguono i corsi. I corsi di questa persona andranno riassegnati.',
    trainer: 'I trainer guidano i corsi e consegnano i premi.',
    admin: 'Gli admin possono modificare tutto nello studio.',
  },
  remove: 'Rimuovi dallo studio',
  removeQuestion: 'Rimuovere %{name}?',
  removeEffect:
    'Non potrà rientrare con il codice dello studio. Puoi riammettere questa persona con tutto ciò che ha ottenuto.',
  reinstate: 'Riammetti',
  adjust: 'Correggi il saldo',
  adjustHint:
    'Scrivi 5 per aggiungere cinque, o -5 per toglierli. I saldi si fermano a zero e al limite di cuori.',
  noAmount: 'Inserisci almeno un importo.',
  balances: {
    xp: 'XP',
    stars: 'Stelle',
    hearts: 'Cuori',
  },
  note: 'Nota visibile al membro',
  refusals: {},
};
