import type { StarterTexts } from './catalogue';

export const en: StarterTexts = {
  movements: {
    squat: [
      'Squat',
      'Feet shoulder-width apart. Push your hips back and down, keep your heels on the floor and your chest up, then stand tall.',
    ],
    jumpSquat: [
      'Jump squat',
      'Squat, then jump straight up. Land softly with bent knees. Easier: rise onto your toes without jumping.',
    ],
    lunge: [
      'Reverse lunge',
      'Step back and lower your knee until it almost touches the floor. Push up through the front heel and change legs. Each leg counts as one rep.',
    ],
    wallSit: [
      'Wall sit',
      'Slide down a wall until your knees are at a right angle, above your ankles. Keep breathing. Easier: stay higher.',
    ],
    gluteBridge: [
      'Glute bridge',
      'Lie on your back with your feet flat. Lift your hips until knees, hips and shoulders form a line, then lower slowly.',
    ],
    calfRaise: [
      'Calf raise',
      'Stand tall and rise onto your toes. Hold for a moment, then lower slowly. Touch a wall for balance.',
    ],
    kneePushUp: [
      'Knee push-up',
      'Hands under your shoulders, knees on the floor, hips in line. Lower your chest with your elbows close, then press up.',
    ],
    pushUp: [
      'Push-up',
      'Keep one line from head to heels. Lower your chest to just above the floor, then press up. Easier: on your knees.',
    ],
    plank: [
      'Plank',
      'Rest on your forearms, elbows under your shoulders. Brace your belly and glutes and keep breathing. Stop when your hips sag.',
    ],
    sidePlank: [
      'Side plank',
      'Elbow under your shoulder, hips high, body in one line. Change sides with each set. Easier: lower knee on the floor.',
    ],
    birdDog: [
      'Bird dog',
      'On all fours, reach one arm and the opposite leg out long. Keep your hips level, then change sides. Each side counts as one rep.',
    ],
    deadBug: [
      'Dead bug',
      'On your back, arms and knees up. Slowly lower one arm and the opposite leg while your lower back stays on the floor. Each side counts as one rep.',
    ],
    superman: [
      'Back extension',
      'Lie face down with your arms ahead. Lift arms and legs a little, look at the floor, hold for a moment and lower.',
    ],
    crunch: [
      'Crunch',
      'On your back with your knees bent. Breathe out and curl your shoulder blades off the floor. Don’t pull on your neck.',
    ],
    march: [
      'March in place',
      'Stand tall, lift your knees in turn and swing your arms. Keep a pace at which you can still talk.',
    ],
    jumpingJack: [
      'Jumping jack',
      'Jump your feet apart as your arms swing overhead, then back. Easier: step to the side instead of jumping.',
    ],
    highKnees: [
      'High knees',
      'Run on the spot and bring your knees to hip height. Stay upright and light on your feet.',
    ],
    mountainClimber: [
      'Mountain climber',
      'From a push-up position, drive your knees towards your chest in turn. Shoulders stay over your hands, hips stay low.',
    ],
    burpee: [
      'Burpee',
      'Squat, put your hands down and jump back to a plank. Jump forward again and finish with a hop. Easier: step instead of jumping.',
    ],
  },
  paths: {
    foundations: {
      title: 'Strong Start',
      about:
        'Full-body basics for beginners, from the first squat to real push-ups.',
      entries: [
        'First steps',
        'Find your form',
        'Steady stance',
        'First check',
        'Strong legs',
        'Push and hold',
        'Head to toe',
        'Strength check',
        'The full circuit',
      ],
    },
    core: {
      title: 'Solid Core',
      about:
        'Calm, controlled work for belly and back that builds up to a long plank.',
      entries: [
        'Find your centre',
        'Front and back',
        'Hold steady',
        'The 45-second plank',
        'Strong sides',
        'Stable on the move',
        'Iron middle',
        'The long hold',
      ],
    },
    cardio: {
      title: 'Cardio Climb',
      about:
        'Timed intervals whose rests get shorter, ending in Tabata rounds.',
      entries: [
        'Warm the engine',
        'Thirty on, thirty off',
        'Find your rhythm',
        'One minute of burpees',
        'Shorter rests',
        'Lift-off',
        'First Tabata',
        'The summit',
      ],
    },
  },
};
