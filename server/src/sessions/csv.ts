import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Locale } from '@gym/core/api/fields';
import { addDays, type Day, MINUTE_MS } from '@gym/core/time/days';
import { stringify } from 'csv-stringify/sync';
import { and, eq } from 'drizzle-orm';
import { DateTime } from 'luxon';

import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { memberships } from '../studios/tables';
import { onDays } from './closures';
import { foldedName } from './names';
import { timeZoneOf } from './rows';
import { participations, sessions } from './tables';
import { trainerNameOf } from './views';

interface Dialect {
  /** Where the comma is the decimal sign, spreadsheets split at semicolons. */
  delimiter: string;
  header: string[];
  yes: string;
  no: string;
  fileName: string;
}

const DIALECTS: Record<Locale, Dialect> = {
  de: {
    delimiter: ';',
    header: [
      'Datum',
      'Uhrzeit',
      'Kurs',
      'Trainer',
      'Mitglied',
      'Minuten',
      'Abgehakt',
      'Angerechnet',
    ],
    yes: 'ja',
    no: 'nein',
    fileName: 'anwesenheit',
  },
  en: {
    delimiter: ',',
    header: [
      'Date',
      'Time',
      'Session',
      'Trainer',
      'Member',
      'Minutes',
      'Marked present',
      'Credited',
    ],
    yes: 'yes',
    no: 'no',
    fileName: 'attendance',
  },
  fr: {
    delimiter: ';',
    header: [
      'Date',
      'Heure',
      'Séance',
      'Coach',
      'Membre',
      'Minutes',
      'Présence cochée',
      'Créditée',
    ],
    yes: 'oui',
    no: 'non',
    fileName: 'presences',
  },
  it: {
    delimiter: ';',
    header: [
      'Data',
      'Ora',
      'Lezione',
      'Trainer',
      'Iscritto',
      'Minuti',
      'Presenza segnata',
      'Accreditata',
    ],
    yes: 'sì',
    no: 'no',
    fileName: 'presenze',
  },
};

/** Read in slices, so that a year's export holds up no other request. */
const DAYS_PER_READ = 7;

interface Span {
  firstDate: Day;
  lastDate: Day;
}

async function readLines(
  db: Db,
  studioId: string,
  timeZone: string,
  span: Span,
  { yes, no }: Dialect
): Promise<unknown[][]> {
  const rows = await db
    .select({
      startsAt: sessions.startsAt,
      title: sessions.title,
      trainerName: trainerNameOf(sessions),
      displayName: users.displayName,
      presentMs: participations.presentMs,
      mark: participations.mark,
      creditedAt: participations.creditedAt,
    })
    .from(sessions)
    .innerJoin(participations, eq(participations.sessionId, sessions.id))
    .innerJoin(memberships, eq(memberships.id, participations.membershipId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(sessions.studioId, studioId),
        eq(sessions.status, 'ended'),
        onDays(span, timeZone),
        memberships.active
      )
    )
    .orderBy(sessions.startsAt, sessions.id, foldedName);

  const yesOrNo = (answer: boolean): string => (answer ? yes : no);
  return rows.map((row) => {
    const start = DateTime.fromJSDate(row.startsAt, { zone: timeZone });
    return [
      // The one date format that spreadsheets read alike in every country.
      start.toISODate(),
      start.toISOTime()?.slice(0, 5),
      row.title,
      row.trainerName,
      row.displayName,
      Math.floor(row.presentMs / MINUTE_MS),
      row.mark === null ? '' : yesOrNo(row.mark),
      yesOrNo(row.creditedAt !== null),
    ];
  });
}

export async function attendanceCsv(
  db: Db,
  studioId: string,
  { firstDate, lastDate, locale }: Span & { locale: Locale }
): Promise<{ fileName: string; csv: string }> {
  const dialect = DIALECTS[locale];
  const timeZone = await timeZoneOf(db, studioId);
  const format = {
    delimiter: dialect.delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Also for a spreadsheet that splits at the other sign.
    quoted_match: /[,;\t\r\n]/,
  } as const;

  let csv = stringify([dialect.header], { ...format, bom: true });
  for (
    let day = firstDate;
    day <= lastDate;
    day = addDays(day, DAYS_PER_READ)
  ) {
    const weekEnd = addDays(day, DAYS_PER_READ - 1);
    const week = {
      firstDate: day,
      lastDate: weekEnd < lastDate ? weekEnd : lastDate,
    };
    csv += stringify(
      await readLines(db, studioId, timeZone, week, dialect),
      format
    );
    await nextTurn();
  }
  return { fileName: `${dialect.fileName}_${firstDate}_${lastDate}.csv`, csv };
}
