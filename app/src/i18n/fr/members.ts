import type { members as english } from '../en/members';

export const members: typeof english = {
  title: 'Membres',
  hint: 'Rôles, soldes et progression',
  search: 'Chercher par nom',
  noMatch: 'Personne ne porte ce nom',
  unnamed: 'Sans nom',
  removed: 'Accès retiré',
  progress: 'Progression',
  stagesDone: 'Étapes : %{completed} sur %{stages}',
  history: 'Historique',
  role: 'Rôle',
  changeRole: 'Changer le rôle',
  rights: {
    member:
      'Les membres s’entraînent et suivent des cours. Les cours de cette personne devront être réattribués.',
    trainer: 'Les coachs animent les cours et remettent les avantages.',
    admin: 'Les admins peuvent tout modifier dans le studio.',
  },
  remove: 'Retirer du studio',
  removeQuestion: 'Retirer %{name} ?',
  removeEffect:
    'Le code du studio ne lui permettra plus d’entrer. Tu peux réintégrer cette personne avec tous ses acquis.',
  reinstate: 'Réintégrer',
  adjust: 'Ajuster le solde',
  adjustHint:
    'Saisis 5 pour ajouter cinq, ou -5 pour en retirer. Les soldes s’arrêtent à zéro et à la limite de cœurs.',
  noAmount: 'Saisis au moins un montant.',
  balances: {
    xp: 'XP',
    stars: 'Étoiles',
    hearts: 'Cœurs',
  },
  note: 'Note visible par le membre',
  refusals: {},
};
