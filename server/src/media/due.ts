import type { Context } from '../context';

export async function runMediaDue(_ctx: Context): Promise<void> {}
