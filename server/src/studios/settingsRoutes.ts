import * as api from '@gym/core/studios/settingsApi';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { type Db, onlyRow } from '../db/database';
import { route } from '../http/route';
import { bumpRules } from '../rewards/rulebook';
import { freeStudioCode } from './codes';
import type { StudioRow } from './studios';
import { studios } from './tables';

async function changeStudio(
  tx: Db,
  id: string,
  changes: Partial<StudioRow>
): Promise<{ studio: StudioRow }> {
  await bumpRules(tx, id);
  const rows = await tx
    .update(studios)
    // The id keeps the statement valid when nothing changes.
    .set({ ...changes, id })
    .where(eq(studios.id, id))
    .returning();
  return { studio: onlyRow(rows) };
}

export function registerStudioSettings(
  app: FastifyInstance,
  { db }: Context
): void {
  route(app, api.getStudioSettings, async ({ caller }) => ({
    studio: onlyRow(
      await db.select().from(studios).where(eq(studios.id, caller.studioId))
    ),
  }));

  route(app, api.updateStudioSettings, ({ caller, body }) =>
    db.transaction((tx) => changeStudio(tx, caller.studioId, body))
  );

  route(app, api.regenerateStudioCode, ({ caller }) =>
    db.transaction(async (tx) =>
      changeStudio(tx, caller.studioId, { code: await freeStudioCode(tx) })
    )
  );
}
