import type { Context } from '../context';

export async function runPrivacyDue(_ctx: Context): Promise<void> {}
