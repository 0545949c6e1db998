import type { Context } from '../context';
import { removeAbandonedDrafts, removeExpiredVideos } from './cleanup';
import { makeFolders } from './files';

export async function runMediaDue(ctx: Context): Promise<void> {
  await makeFolders(ctx.settings);
  await removeExpiredVideos(ctx);
  await removeAbandonedDrafts(ctx);
}
