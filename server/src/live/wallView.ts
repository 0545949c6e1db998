import type { WallView } from '@gym/core/sessions/events';
import { DAY_MS, HOUR_MS } from '@gym/core/time/days';
import { and, desc, eq } from 'drizzle-orm';

import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { signedVideoUrl } from '../media/signing';
import { sessions } from '../sessions/tables';
import { placesTaken, startingBetween } from '../sessions/views';
import { studios } from '../studios/tables';
import { timerReadingOf } from './state';

const SHOWN = 5;

export async function readWallView(
  ctx: Context,
  studioId: string,
  publicUrl: string
): Promise<WallView> {
  const { db } = ctx;
  const ofStudio = eq(sessions.studioId, studioId);
  const studio = onlyRow(
    await db
      .select({
        studioName: studios.name,
        timeZone: studios.timeZone,
        locale: studios.defaultLocale,
      })
      .from(studios)
      .where(eq(studios.id, studioId))
  );
  const upcoming = await db
    .select({
      sessionId: sessions.id,
      title: sessions.title,
      startsAt: sessions.startsAt,
    })
    .from(sessions)
    // A class stays on the wall while its trainer is a little late.
    .where(
      and(
        ofStudio,
        eq(sessions.status, 'scheduled'),
        startingBetween(ctx.now() - HOUR_MS, ctx.now() + 7 * DAY_MS)
      )
    )
    .orderBy(sessions.startsAt)
    .limit(SHOWN);
  const live = await db
    .select({ row: sessions, participantCount: placesTaken })
    .from(sessions)
    .where(and(ofStudio, eq(sessions.status, 'live')))
    .orderBy(desc(sessions.startedAt))
    .limit(SHOWN);

  return {
    ...studio,
    upcoming: upcoming.map((row) => ({
      ...row,
      startsAt: row.startsAt.toISOString(),
    })),
    live: await Promise.all(
      live.map(async ({ row, participantCount }) => {
        const { exercise, plan } = row;
        const position = plan.findIndex(({ id }) => id === exercise?.id);
        const next = exercise && position < 0 ? undefined : plan[position + 1];
        const video = exercise?.videoKey
          ? await signedVideoUrl(ctx, publicUrl, exercise.videoKey)
          : undefined;
        return {
          sessionId: row.id,
          title: row.title,
          participantCount,
          exercise,
          videoUrl: video?.url ?? null,
          nextExerciseName: next?.name ?? null,
          timer: timerReadingOf(row, ctx.now()),
        };
      })
    ),
  };
}
