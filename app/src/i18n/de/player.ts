import type { player as english } from '../en/player';

export const player: typeof english = {
  phase: {
    ready: 'Bereit',
    work: 'Los',
    rest: 'Pause',
    done: 'Geschafft',
    paused: 'Angehalten',
  },
  setOf: 'Satz %{set} von %{sets}',
  sets: {
    one: '%{count} Satz',
    other: '%{count} Sätze',
  },
  restFor: '%{length} Pause',
  measure: {
    kg: '%{count} kg',
    reps: {
      one: '%{count} Wdh.',
      other: '%{count} Wdh.',
    },
    sec: '%{count} s',
  },
  call: {
    ready: 'Mach dich bereit: %{name}',
    begin: '%{name}. Los!',
    go: 'Los!',
    set: 'Satz %{set} von %{sets}. Los!',
    lastSet: 'Letzter Satz. Los!',
    rest: 'Pause.',
    restBefore: 'Pause. Als Nächstes: %{name}',
    done: 'Geschafft: %{name}',
  },
  overview: {
    start: 'Starten',
    again: 'Noch einmal',
    passGate: 'Durchs Tor gehen',
    exercises: 'Übungen',
    time: 'Dauer',
    timeLeft: 'Restdauer',
    about: '~%{count} min',
    done: 'Erledigt',
    handsFree: 'Freihändig: Leg das Handy hin und folge den Tönen.',
    repeat:
      'Diese Etappe hast du schon geschafft. Eine Wiederholung bringt halbe XP und zählt für deine Serie.',
    locked: 'Noch gesperrt. Die Karte zeigt dir, was noch fehlt.',
    gone: 'Diese Etappe gibt es nicht mehr',
    goneHint:
      'Dein Studio hat den Pfad geändert. Was du verdient hast, bleibt dir.',
  },
  preview: {
    label: 'Vorschau: Nichts wird gespeichert',
    short: 'Vorschau',
    ended: 'Ende der Vorschau',
  },
  exerciseOf: 'Übung %{number} von %{count}',
  upNext: 'Gleich:',
  then: 'Danach: %{name}',
  lastExercise: 'Letzte Übung',
  controls: {
    pause: 'Anhalten',
    resume: 'Fortsetzen',
    skip: 'Überspringen',
    repeat: 'Satz wiederholen',
    more: '%{count} Sekunden mehr',
    less: '%{count} Sekunden weniger',
  },
  leave: {
    label: 'Training verlassen',
    title: 'Training verlassen?',
    message:
      'Dein Fortschritt bleibt erhalten. Du kannst später hier weitermachen.',
    unsaved:
      'Ein Teil deines Trainings ist noch nicht gespeichert und ginge verloren.',
    confirm: 'Verlassen',
    cancel: 'Weitermachen',
  },
  saveFailed:
    'Dein Handy konnte die Übung nicht speichern. Gib Speicher frei und versuch es noch einmal.',
  value: {
    title: 'Deine Werte',
    open: 'Werte eintragen oder ändern',
    add: 'Wert eintragen',
    logThis: '%{value} eintragen',
    logged: 'Eingetragen',
    notLogged: 'Noch nicht eingetragen',
    increase: 'Erhöhen',
    decrease: 'Verringern',
    best: 'Rekord %{value}',
    last: 'Zuletzt %{value}',
    newBest: 'Neuer Rekord!',
    firstBest: 'Erster Rekord!',
    earlier: 'Vorige Übung',
    later: 'Nächste Übung',
    unit: 'Was du festhältst',
    units: {
      kg: 'Gewicht',
      reps: 'Anzahl',
      sec: 'Sekunden',
    },
    problems: {
      notANumber: 'Gib eine Zahl ein, etwa 42,5.',
      notWhole: 'Gib eine ganze Zahl ein.',
      outOfRange: 'Gib eine Zahl von 0 bis %{limit} ein.',
    },
  },
  cues: {
    title: 'Ton und Vibration',
    beeps: 'Signaltöne',
    beepsHint: '3-2-1 und jeder Wechsel, über deiner Musik',
    voice: 'Ansagen',
    voiceHint: 'Nennt Sätze und die nächste Übung',
    haptics: 'Vibration',
    hapticsHint: 'Ein Impuls bei jedem Signal',
    alerts: 'Mitteilungen',
    alertsHint:
      'Jeder Wechsel, wenn das Handy gesperrt oder eine andere App offen ist',
  },
  alerts: {
    channel: 'Trainings-Timer',
    comeBack: 'Öffne die App, um mit %{name} weiterzumachen.',
    collect: 'Öffne die App und hol dir deine Belohnung.',
    refused:
      'Mitteilungen sind für diese App in den Einstellungen ausgeschaltet.',
    openSettings: 'Einstellungen öffnen',
  },
};
