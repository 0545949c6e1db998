import type { builder as english } from '../en/builder';

export const builder: typeof english = {
  reorder: 'Sortieren',
  moveUp: '%{name} nach oben',
  moveDown: '%{name} nach unten',
  optionsFor: 'Optionen für %{name}',
  duplicate: 'Duplizieren',
  duplicateNamed: '%{name} duplizieren',
  removeNamed: '%{name} entfernen',
  removed: 'Entfernt: %{name}',
  copyOf: '%{name} (Kopie)',
  status: {
    published: 'Veröffentlicht',
    draft: 'Entwurf',
    unsaved: 'Nicht gespeichert',
  },
  totals: {
    minutes: 'Minuten',
    xp: 'XP',
  },
  paths: {
    title: 'Challenge-Pfade',
    hint: 'Etappen, Tore, Veröffentlichung',
    yours: 'Deine Pfade',
    new: 'Neuer Pfad',
    untitled: 'Pfad ohne Titel',
    empty: 'Noch keine Pfade',
    emptyHint:
      'Nimm einen fertigen Pfad, dann können deine Mitglieder noch heute trainieren.',
    stages: {
      one: '%{count} Etappe',
      other: '%{count} Etappen',
    },
    gates: {
      one: '%{count} Tor',
      other: '%{count} Tore',
    },
    members: {
      one: '%{count} Mitglied',
      other: '%{count} Mitglieder',
    },
  },
  remove: {
    path: 'Pfad löschen',
    title: '„%{name}“ löschen?',
    members: {
      one: '%{count} Mitglied ist auf diesem Pfad. Es behält seine XP und kann eine begonnene Etappe beenden. Das lässt sich nicht rückgängig machen.',
      other:
        '%{count} Mitglieder sind auf diesem Pfad. Sie behalten ihre XP und können eine begonnene Etappe beenden. Das lässt sich nicht rückgängig machen.',
    },
    nobody:
      'Kein Mitglied ist auf diesem Pfad. Das lässt sich nicht rückgängig machen.',
    done: 'Pfad gelöscht',
  },
  starters: {
    title: 'Fertige Pfade',
    hint: 'Training ohne Geräte, startklar',
    see: 'Fertige Pfade ansehen',
    intro:
      'Ganz ohne Geräte. Du bekommst eine eigene Kopie, die du prüfen und ändern kannst, bevor Mitglieder sie sehen.',
    language: 'Sprache des Pfads',
    minutes: '%{from}–%{to} Minuten pro Etappe',
    own: 'Lieber selbst bauen',
    take: 'Als Entwurf nehmen',
  },
  editor: {
    title: 'Pfad bearbeiten',
    pathTitle: 'Titel des Pfads',
    titleExample: 'z. B. Fit in den Sommer',
    entries: 'Etappen und Tore',
    options: 'Optionen für den Pfad',
    undo: 'Letzte Änderung zurücknehmen',
    discard: 'Änderungen verwerfen',
    publish: 'Veröffentlichen',
    published: 'Veröffentlicht. Mitglieder können loslegen.',
    unpublish: 'Zurückziehen',
    unpublished: 'Der Pfad ist wieder ein Entwurf.',
    unpublishTitle: 'Pfad für Mitglieder ausblenden?',
    unpublishMessage:
      'Ihr Fortschritt bleibt erhalten, bis du ihn wieder veröffentlichst.',
    problems: 'Nicht gespeichert: Korrigiere die rot markierten Stellen.',
    showProblem: 'Anzeigen',
    checkEntry: 'Hier ist noch etwas zu korrigieren.',
    full: 'Ein Pfad hat höchstens %{limit} Etappen und Tore.',
    notStored:
      'Dieses Gerät kann deine Änderungen nicht ablegen. Speichere, bevor du die App schließt.',
  },
  conflict: {
    changed:
      'Ein anderer Admin hat diesen Pfad gerade geändert. Prüf ihn und versuch es noch einmal.',
    deleted:
      'Ein anderer Admin hat diesen Pfad gelöscht. Deine Änderungen sind noch da.',
    keepAsCopy: 'Meine als neuen Pfad behalten',
    replace: 'Andere Fassung ersetzen',
    replaceTitle: 'Gespeicherte Fassung ersetzen?',
    replaceMessage: 'Was der andere Admin geändert hat, geht verloren.',
  },
  entry: {
    numbered: {
      stage: 'Etappe %{number}',
      gate: 'Tor %{number}',
    },
    title: {
      stage: 'Titel der Etappe',
      gate: 'Titel des Tors',
    },
    add: {
      stage: 'Etappe hinzufügen',
      gate: 'Tor hinzufügen',
    },
    insert: {
      stage: 'Etappe darunter einfügen',
      gate: 'Tor darunter einfügen',
    },
    toStart: 'An den Anfang',
    toEnd: 'Ans Ende',
    backToPath: 'Zurück zum Pfad',
    gone: 'Das ist nicht mehr im Pfad',
  },
  gate: {
    minLevel: 'Nötiges Level',
    arrival:
      'Ein neues Mitglied kommt hier mit %{xp} XP an, auf Level %{level}.',
    missing:
      'Die übrigen %{xp} XP müssen aus Serien, Wiederholungen, Kursen oder anderen Pfaden kommen.',
    early: 'Preis fürs frühe Öffnen',
    unlockCostStars: 'Sterne',
    unlockCostHearts: 'Herzen',
    costHint:
      'Mitglieder zahlen mit einem von beiden. Bleiben beide leer, muss man sich das Tor verdienen.',
    noCost:
      'Kein Preis: Dieses Tor muss man sich verdienen, auch der Shop öffnet es nicht.',
    skipCheaper:
      'Im Shop geht es günstiger: Dort öffnen Mitglieder dieses Tor für %{price}.',
    heartCap: 'Mitglieder haben höchstens %{limit}.',
    noExercises:
      'Ohne Übungen passieren Mitglieder ein offenes Tor mit einem Tipp und bekommen dafür nichts.',
  },
  exercises: {
    title: 'Übungen',
    add: 'Übungen hinzufügen',
    none: 'Noch keine Übungen',
    count: {
      one: '%{count} Übung',
      other: '%{count} Übungen',
    },
    full: 'Mehr als %{limit} Übungen gehen nicht.',
    details: 'Video und Anleitung',
  },
  timing: {
    mode: 'Art der Sätze',
    modes: {
      timed: 'Auf Zeit',
      reps: 'Nach Anzahl',
    },
    sets: 'Sätze',
    reps: 'Wdh.',
    workSec: 'Dauer',
    restSec: 'Pause',
    hint: 'Tipp Zeiten als 90 oder 1:30, oder nimm eine Vorlage:',
    badDuration: 'Von 0:05 bis 60:00.',
    check: 'Prüfe Sätze und Zeiten.',
    presets: {
      tabata: 'Tabata 20/10 × 8',
      fortyTwenty: '40/20',
      threeByTen: '3 × 10',
    },
  },
  library: {
    title: 'Übungsbibliothek',
    hint: 'Videos und Anleitungen',
    entry: 'Übung',
    new: 'Neue Übung',
    empty: 'Die Bibliothek ist leer',
    emptyHint:
      'Jede Übung, die du benennst, steht hier fürs nächste Mal bereit.',
    addBasics: '%{count} Grundübungen laden',
    searchOrName: 'Übung suchen oder benennen',
    addNamed: '„%{name}“ anlegen',
    noMatch: 'Keine Übung mit diesem Namen',
    hasVideo: 'Mit Video',
    videoOnly: 'Video, keine Anleitung',
    instructionsOnly: 'Anleitung, kein Video',
    bare: 'Kein Video, keine Anleitung',
    everyUse:
      'Was du hier speicherst, gilt sofort in jeder Etappe und jedem Kurs mit dieser Übung.',
    name: 'Name',
    instructions: 'Anleitung',
    unit: 'Was Mitglieder eintragen',
    units: {
      none: 'Freie Wahl',
      kg: 'Gewicht',
      reps: 'Wiederholungen',
      sec: 'Sekunden',
    },
    lowerIsBetter: 'Weniger ist besser',
    lowerHint: 'Der kleinste Wert ist die Bestleistung, wie beim Sprint.',
  },
  preview: {
    title: 'Vorschau',
    open: 'Als Mitglied ansehen',
    play: 'Als Mitglied ausprobieren',
    hint: 'So sieht es ein neues Mitglied. Tipp auf eine Etappe, um sie auszuprobieren. Nichts wird gespeichert.',
  },
  reach: {
    title: 'Fortschritt der Mitglieder',
    seen: 'Gesehen',
    firstDone: 'Erste Etappe geschafft',
    lastDone: 'Am Ziel',
    reached: 'Erreicht',
    finished: 'Geschafft',
    spoken: '%{title}: von %{reached} erreicht, von %{finished} geschafft',
    empty: 'Hier war noch niemand',
    emptyHint:
      'Sobald der Pfad veröffentlicht ist, siehst du, wie weit Mitglieder kommen und wo sie aufhören.',
  },
  issues: {
    needs_stage: 'Füg vor dem Veröffentlichen eine Etappe hinzu.',
    needs_exercise: 'Eine veröffentlichte Etappe braucht eine Übung.',
    starts_with_gate:
      'Ein Pfad kann nicht mit einem Tor beginnen. Setz eine Etappe davor.',
    too_many_exercises: 'Dieser Pfad hat zu viele Übungen. Teil ihn auf.',
  },
  refusals: {
    stale_revision:
      'Ein anderer Admin hat diesen Pfad zuerst gespeichert. Deine Änderungen sind noch da, aber nicht gespeichert.',
    name_taken: 'In der Bibliothek gibt es schon eine Übung mit diesem Namen.',
  },
};
