import { runAccountsDue } from './accounts/due';
import type { Context } from './context';
import { runMediaDue } from './media/due';
import { runPeopleDue } from './people/due';
import { runPrivacyDue } from './privacy/due';
import { repeat } from './repeat';
import { runSessionsDue } from './sessions/due';

const INTERVAL_MS = 30_000;

/** Every process runs these, so each must be safe beside itself. */
const DUE_WORK = [
  runSessionsDue,
  runPrivacyDue,
  runPeopleDue,
  runMediaDue,
  runAccountsDue,
];

/** One subject's failure does not hold up the others. */
export async function runDueWork(ctx: Context): Promise<void> {
  const failures: unknown[] = [];
  for (const work of DUE_WORK) {
    await work(ctx).catch((err: unknown) => {
      ctx.log.error({ err }, `${work.name} failed`);
      failures.push(err);
    });
  }
  if (failures.length > 0) throw failures[0];
}

/** Runs it now and then at every interval, until the result is called. */
export async function scheduleDueWork(
  ctx: Context
): Promise<() => Promise<void>> {
  // A failure is logged already, and the next round tries again.
  const run = (): Promise<void> => runDueWork(ctx).catch(() => {});
  await run();
  return repeat(INTERVAL_MS, run);
}
