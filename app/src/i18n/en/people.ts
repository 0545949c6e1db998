export const people = {
  boards: { xp: 'All time', week: 'This week', activity: 'Activity' },
  boardHints: {
    xp: 'All XP earned in this studio',
    week: 'XP earned since Monday',
    activity: 'Sessions in the last 30 days',
  },
  you: 'You',
  unranked: 'You · staff aren’t ranked',
  sessions: { one: '%{count} session', other: '%{count} sessions' },
  alone: {
    title: 'Nobody else here yet',
    message: 'Members show up here once they join with the studio code.',
  },
  totals: { stages: 'Stages', sessions: 'Sessions', streak: 'Best streak' },
  perWeek: 'Stages and sessions per week',
  badges: {
    title: 'Badges',
    none: 'Your studio hasn’t set up any badges yet.',
    earned: 'Earned',
    progress: {
      level: 'Level %{score} of %{threshold}',
      streak: 'Streak: %{score} of %{threshold}',
      sessions: 'Sessions: %{score} of %{threshold}',
      stages: 'Stages: %{score} of %{threshold}',
    },
  },
  bests: {
    title: 'Personal bests',
    none: 'Enter a result after an exercise and your best shows up here.',
  },
  language: 'Language',
  studios: {
    title: 'Your studios',
    current: 'Current',
    add: 'Join or create a studio',
  },
  refusals: {},
};
