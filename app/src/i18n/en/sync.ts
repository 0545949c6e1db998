export const sync = {
  waiting: {
    one: '%{count} exercise waiting to sync',
    other: '%{count} exercises waiting to sync',
  },
  waitingShort: 'Waiting to sync',
  understood: 'Got it',
  refused: {
    stage_locked:
      '“%{title}” was still locked when your workout arrived. It’s kept on this phone and counts as soon as that stage opens.',
    not_found:
      'Your workout in “%{title}” couldn’t be counted, because your studio doesn’t know this version of the stage. Everything else was saved.',
    invalid_input:
      'An exercise in “%{title}” arrived damaged and couldn’t be counted. Everything else was saved.',
  },
  signOut: {
    title: 'Sign out with unsent work?',
    message: {
      one: '%{count} exercise hasn’t reached your studio yet. It only counts once you sign in on this phone again.',
      other:
        '%{count} exercises haven’t reached your studio yet. They only count once you sign in on this phone again.',
    },
    confirm: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  videos: {
    downloadLabel: 'Download the videos of %{title}',
    kept: '%{kept} of %{total} videos offline',
    stop: 'Stop the download',
    ready: 'Ready offline',
    free: 'Free up space',
    freeTitle: 'Remove this path’s videos?',
    freeMessage:
      'They take %{megabytes} MB. Your progress stays, and the timers still work offline. Videos that another downloaded path uses are kept.',
    failed:
      'The download stopped. Check your signal and free space, then try again.',
    needsHttps: 'Offline use needs an HTTPS address.',
  },
  refusals: {},
};
