export const reward = {
  headline: {
    stage: 'Stage complete!',
    class: 'Class complete!',
    path: 'Path complete!',
  },
  gain: '+%{count} XP',
  lines: {
    exercise: {
      one: '%{count} exercise',
      other: '%{count} exercises',
    },
    stage: 'Stage bonus',
    session: 'Class',
    streak: 'Streak bonus',
  },
  nothingPaid: 'No XP this time, but the workout counts.',
  tiles: {
    xp: 'XP',
    stars: {
      one: 'Star',
      other: 'Stars',
    },
    hearts: {
      one: 'Heart',
      other: 'Hearts',
    },
    streak: {
      one: 'Day streak',
      other: 'Day streak',
    },
  },
  toNextLevel: '%{count} XP to level %{level}',
  waiting: 'Saved on this phone, waiting to sync',
  backToMap: 'Back to the map',
  moments: {
    level: 'Level up',
    rank: 'New rank',
    rankFrom: 'Earned with level %{level}',
    badge: 'New badge',
    badgeKept: 'It’s in your profile for good.',
    best: 'New personal best',
    bestBefore: '%{name}\nBefore: %{value}',
  },
};
