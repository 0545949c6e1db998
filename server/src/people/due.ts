import type { Context } from '../context';

export async function runPeopleDue(_ctx: Context): Promise<void> {}
