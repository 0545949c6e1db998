import { email as emailField } from '@gym/core/accounts/schemas';
import { typedStudioCode } from '@gym/core/studios/schemas';
import { and, eq, or, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Context } from '../context';
import { OperatorError } from '../operatorError';
import { listMemberships } from './memberships';
import { joinStudio, type StudioRow } from './studios';
import { memberships, studios } from './tables';

type Store = Pick<Context, 'db' | 'now'>;

async function findStudio({ db }: Store, codeOrId: string): Promise<StudioRow> {
  const [studio] = await db
    .select()
    .from(studios)
    .where(
      or(
        eq(studios.code, typedStudioCode.safeParse(codeOrId).data ?? ''),
        eq(sql`${studios.id}::text`, codeOrId.toLowerCase())
      )
    );
  if (studio) return studio;
  throw new OperatorError(`No studio has the code or id ${codeOrId}.`);
}

async function onlyStudioOf({ db }: Store, userId: string): Promise<string> {
  const [only, ...others] = await listMemberships(db, userId);
  if (only && others.length === 0) return only.studioId;
  const choices = (only ? [only, ...others] : []).map(
    ({ studio }) => `\n  ${studio.id}  ${JSON.stringify(studio.name)}`
  );
  throw new OperatorError(
    `Name the studio too, by its code or id.${choices.join('')}`
  );
}

/** The operator's remedy for a studio without an admin. Returns its name. */
export async function grantAdmin(
  ctx: Store,
  email: string,
  codeOrId?: string
): Promise<string> {
  const [user] = await ctx.db
    .select()
    .from(users)
    .where(eq(users.email, emailField.safeParse(email).data ?? ''));
  if (!user) throw new OperatorError(`${email} has to sign in once first.`);
  const studio = await findStudio(
    ctx,
    codeOrId ?? (await onlyStudioOf(ctx, user.id))
  );

  const theirs = and(
    eq(memberships.userId, user.id),
    eq(memberships.studioId, studio.id)
  );
  if ((await ctx.db.$count(memberships, theirs)) === 0) {
    await joinStudio(ctx, user.id, studio.code);
  }
  await ctx.db
    .update(memberships)
    .set({ role: 'admin', active: true })
    .where(theirs);
  return studio.name;
}
