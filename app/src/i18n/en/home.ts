export const home = {
  greeting: 'Hi, %{name}',
  empty: {
    title: 'Your studio has no challenges yet.',
    member:
      'They’ll appear here as soon as they’re published. Until then, classes earn XP too.',
    admin: 'Start from a ready-made path, or build your own.',
    classes: 'See classes',
    build: 'Add a first path',
  },
  level: {
    toNext: '%{xp} XP to level %{level}',
  },
  streak: {
    days: {
      one: '%{count}-day streak',
      other: '%{count}-day streak',
    },
    none: 'Start a streak',
    due: 'Today is still due',
    done: 'Done for today',
    freezes: {
      one: '%{count} streak freeze',
      other: '%{count} streak freezes',
    },
    marks: {
      active: '%{day}: trained',
      covered: '%{day}: covered by a freeze',
      missed: '%{day}: no training',
      due: '%{day}: today, still due',
      ahead: '%{day}: still ahead',
    },
  },
  next: {
    start: 'Up next',
    resume: 'Continue',
    minutes: 'about %{count} min',
  },
  paths: {
    choose: 'Paths',
    progress: '%{done} of %{total} completed',
    earlier: {
      one: 'Show %{count} earlier stage',
      other: 'Show %{count} earlier stages',
    },
  },
  map: {
    stage: 'Stage %{number}',
    gate: 'Gate %{number}',
    states: {
      locked: 'Locked',
      available: 'Available',
      underWay: 'In progress',
      completed: 'Completed',
    },
    exercises: {
      one: '%{count} exercise',
      other: '%{count} exercises',
    },
    doneOf: '%{done} of %{total} done',
    afterStage: 'After stage %{number}',
    afterGate: 'After the gate',
    stagesMissing: {
      one: '%{count} stage to go',
      other: '%{count} stages to go',
    },
    pass: 'Tap to pass through',
    openNow: 'Open now for',
    or: 'or',
    finish: 'Finish',
  },
  finished: {
    title: 'Path completed!',
    message: 'Every stage stays open to repeat',
  },
  refusals: {},
};
