import type { Locale } from '../api/fields';
import type { BadgeInput } from './schemas';

type Starter = Omit<BadgeInput, 'name'> & { names: Record<Locale, string> };

const STARTERS: Starter[] = [
  {
    ruleType: 'stages',
    threshold: 1,
    icon: 'flag',
    names: {
      en: 'First step',
      de: 'Erster Schritt',
      fr: 'Premier pas',
      it: 'Primo passo',
    },
  },
  {
    ruleType: 'stages',
    threshold: 25,
    icon: 'barbell',
    names: {
      en: 'Long haul',
      de: 'Langer Atem',
      fr: 'Longue haleine',
      it: 'Lunga strada',
    },
  },
  {
    ruleType: 'streak',
    threshold: 3,
    icon: 'flash',
    names: {
      en: 'Warmed up',
      de: 'Aufgewärmt',
      fr: 'Sur ta lancée',
      it: 'A pieno ritmo',
    },
  },
  {
    ruleType: 'streak',
    threshold: 7,
    icon: 'flame',
    names: {
      en: 'A full week',
      de: 'Eine ganze Woche',
      fr: 'Semaine complète',
      it: 'Settimana piena',
    },
  },
  {
    ruleType: 'sessions',
    threshold: 1,
    icon: 'people',
    names: {
      en: 'First class',
      de: 'Erster Kurs',
      fr: 'Premier cours',
      it: 'Primo corso',
    },
  },
  {
    ruleType: 'sessions',
    threshold: 20,
    icon: 'medal',
    names: {
      en: 'Regular',
      de: 'Stammgast',
      fr: 'Fidèle au poste',
      it: 'Di casa',
    },
  },
  {
    ruleType: 'level',
    threshold: 5,
    icon: 'rocket',
    names: {
      en: 'Lift-off',
      de: 'Durchgestartet',
      fr: 'Décollage',
      it: 'Decollo',
    },
  },
  {
    ruleType: 'level',
    threshold: 10,
    icon: 'trophy',
    names: {
      en: 'Double digits',
      de: 'Zweistellig',
      fr: 'Deux chiffres',
      it: 'Doppia cifra',
    },
  },
];

/** Those whose goal no badge of the studio has yet. */
export function missingStarters(
  existing: Pick<BadgeInput, 'ruleType' | 'threshold'>[],
  locale: Locale
): BadgeInput[] {
  return STARTERS.filter(
    (starter) =>
      !existing.some(
        ({ ruleType, threshold }) =>
          ruleType === starter.ruleType && threshold === starter.threshold
      )
  ).map(({ names, ...fields }) => ({ ...fields, name: names[locale] }));
}
