import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Hallo, %{name}',
  empty: {
    title: 'Dein Studio hat noch keine Challenges.',
    member:
      'Sie erscheinen hier, sobald sie veröffentlicht sind. Bis dahin bringen auch Kurse XP.',
    admin: 'Beginne mit einem fertigen Pfad oder bau deinen eigenen.',
    classes: 'Kurse ansehen',
    build: 'Ersten Pfad anlegen',
  },
  level: {
    toNext: '%{xp} XP bis Level %{level}',
  },
  streak: {
    days: {
      one: '%{count} Tag in Serie',
      other: '%{count} Tage in Serie',
    },
    none: 'Starte eine Serie',
    due: 'Heute ist noch offen',
    done: 'Für heute geschafft',
    freezes: {
      one: '%{count}× Serienschutz',
      other: '%{count}× Serienschutz',
    },
    marks: {
      active: '%{day}: trainiert',
      covered: '%{day}: durch Serienschutz gedeckt',
      missed: '%{day}: kein Training',
      due: '%{day}: heute, noch offen',
      ahead: '%{day}: kommt noch',
    },
  },
  next: {
    start: 'Als Nächstes',
    resume: 'Weitermachen',
    minutes: 'ca. %{count} Min.',
  },
  paths: {
    choose: 'Pfade',
    progress: '%{done} von %{total} geschafft',
    earlier: {
      one: '%{count} frühere Etappe zeigen',
      other: '%{count} frühere Etappen zeigen',
    },
  },
  map: {
    stage: 'Etappe %{number}',
    gate: 'Tor %{number}',
    states: {
      locked: 'Gesperrt',
      available: 'Verfügbar',
      underWay: 'Angefangen',
      completed: 'Geschafft',
    },
    exercises: {
      one: '%{count} Übung',
      other: '%{count} Übungen',
    },
    doneOf: '%{done} von %{total} erledigt',
    afterStage: 'Nach Etappe %{number}',
    afterGate: 'Nach dem Tor',
    stagesMissing: {
      one: 'Noch %{count} Etappe',
      other: 'Noch %{count} Etappen',
    },
    pass: 'Tippen und durchgehen',
    openNow: 'Jetzt öffnen für',
    or: 'oder',
    finish: 'Ziel',
  },
  finished: {
    title: 'Pfad geschafft!',
    message: 'Jede Etappe kannst du wiederholen',
  },
  refusals: {},
};
