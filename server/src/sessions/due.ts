import type { Context } from '../context';

export async function runSessionsDue(_ctx: Context): Promise<void> {}
