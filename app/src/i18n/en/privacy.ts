export const privacy = {
  download: 'Download my data',
  downloadHint: 'Everything stored about you, as a JSON file',
  delete: {
    title: 'Delete my data',
    what: 'This deletes your account in all your studios: your progress, XP, stars, hearts, badges, bests, vouchers and attendance.',
    when: 'You are signed out everywhere at once, and your data is erased within 24 hours. If you sign in again, you start from zero.',
    soleAdmin: 'You are the only admin here. Who should take over?',
    noSuccessor:
      'This studio will have no admin until the server’s operator appoints one.',
    question: 'Delete all your data?',
    final: 'This cannot be undone.',
    done: 'Your data is being deleted.',
  },
  studio: {
    title: 'Studio settings',
    hint: 'Code, name, language and time zone',
    codeHint: 'New members join with this code.',
    newCode: 'New code',
    newCodeQuestion: 'Replace the studio code?',
    newCodeEffect:
      'The old code stops working at once. Everyone who has joined stays in.',
    zoneEffect: 'Streak days and weekly classes will follow the new time zone.',
  },
  refusals: {},
};
