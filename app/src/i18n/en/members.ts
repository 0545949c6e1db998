export const members = {
  title: 'Members',
  hint: 'Roles, balances and progress',
  search: 'Search by name',
  noMatch: 'Nobody has that name',
  unnamed: 'No name',
  removed: 'Removed',
  progress: 'Progress',
  stagesDone: 'Stages: %{completed} of %{stages}',
  history: 'History',
  role: 'Role',
  changeRole: 'Change role',
  rights: {
    member:
      'Members train and join classes. Classes they were to lead will need a new trainer.',
    trainer: 'Trainers lead classes and hand over perks.',
    admin: 'Admins can change everything in the studio.',
  },
  remove: 'Remove from studio',
  removeQuestion: 'Remove %{name}?',
  removeEffect:
    'The studio code will not let them back in. You can reinstate them with all they earned.',
  reinstate: 'Reinstate',
  adjust: 'Adjust balance',
  adjustHint:
    'Enter 5 to give five, or -5 to take five. Balances stop at zero and at the heart limit.',
  noAmount: 'Enter at least one amount.',
  balances: {
    xp: 'XP',
    stars: 'Stars',
    hearts: 'Hearts',
  },
  note: 'Note that the member sees',
  refusals: {},
};
