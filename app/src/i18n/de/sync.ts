import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  waiting: {
    one: '%{count} Übung wartet auf den Abgleich',
    other: '%{count} Übungen warten auf den Abgleich',
  },
  waitingShort: 'Wartet auf Abgleich',
  understood: 'Verstanden',
  refused: {
    stage_locked:
      '„%{title}“ war noch gesperrt, als dein Training ankam. Es bleibt auf diesem Handy und zählt, sobald die Etappe offen ist.',
    not_found:
      'Dein Training in „%{title}“ konnte nicht gezählt werden, weil dein Studio diese Fassung der Etappe nicht kennt. Alles andere ist gespeichert.',
    invalid_input:
      'Eine Übung in „%{title}“ kam beschädigt an und konnte nicht gezählt werden. Alles andere ist gespeichert.',
  },
  signOut: {
    title: 'Mit ungesendetem Training abmelden?',
    message: {
      one: '%{count} Übung ist noch nicht bei deinem Studio. Sie zählt erst, wenn du dich auf diesem Handy wieder anmeldest.',
      other:
        '%{count} Übungen sind noch nicht bei deinem Studio. Sie zählen erst, wenn du dich auf diesem Handy wieder anmeldest.',
    },
    confirm: 'Trotzdem abmelden',
    stay: 'Angemeldet bleiben',
  },
  videos: {
    downloadLabel: 'Videos von %{title} herunterladen',
    kept: '%{kept} von %{total} Videos offline',
    stop: 'Download anhalten',
    ready: 'Offline bereit',
    free: 'Speicher freigeben',
    freeTitle: 'Videos dieses Pfads entfernen?',
    freeMessage:
      'Sie belegen %{megabytes} MB. Dein Fortschritt bleibt, und die Timer laufen weiter offline. Videos, die ein anderer geladener Pfad braucht, bleiben erhalten.',
    failed:
      'Der Download wurde unterbrochen. Prüfe Empfang und freien Speicher und versuch es noch einmal.',
    needsHttps: 'Die Offline-Nutzung braucht eine HTTPS-Adresse.',
  },
  refusals: {},
};
