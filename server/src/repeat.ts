/**
 * Runs `work` at every interval, but never twice at once. The returned function
 * stops it, and waits for a run that is under way.
 */
export function repeat(
  intervalMs: number,
  work: () => Promise<void>
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= work().finally(() => (running = undefined));
  }, intervalMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
