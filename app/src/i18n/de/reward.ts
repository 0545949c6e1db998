import type { reward as english } from '../en/reward';

export const reward: typeof english = {
  headline: {
    stage: 'Etappe geschafft!',
    class: 'Kurs geschafft!',
    path: 'Pfad geschafft!',
  },
  gain: '+%{count} XP',
  lines: {
    exercise: {
      one: '%{count} Übung',
      other: '%{count} Übungen',
    },
    stage: 'Etappenbonus',
    session: 'Kurs',
    streak: 'Serienbonus',
  },
  nothingPaid: 'Diesmal keine XP, aber das Training zählt.',
  tiles: {
    xp: 'XP',
    stars: {
      one: 'Stern',
      other: 'Sterne',
    },
    hearts: {
      one: 'Herz',
      other: 'Herzen',
    },
    streak: {
      one: 'Tag in Folge',
      other: 'Tage in Folge',
    },
  },
  toNextLevel: '%{count} XP bis Level %{level}',
  waiting: 'Auf dem Handy gespeichert, wird später übertragen',
  backToMap: 'Zurück zur Karte',
  moments: {
    level: 'Aufgestiegen',
    rank: 'Neuer Rang',
    rankFrom: 'Verdient mit Level %{level}',
    badge: 'Neues Abzeichen',
    badgeKept: 'Es bleibt für immer in deinem Profil.',
    best: 'Neuer Rekord',
    bestBefore: '%{name}\nBisher: %{value}',
  },
};
