import type { FastifyBaseLogger } from 'fastify';

const RETRY_MS = 1000;

/**
 * Runs one job at a time. Requests that come meanwhile become one more run,
 * after the pause. A failed run is tried again.
 */
export class Refresher {
  private wanted = false;
  private busy = false;
  private stopped = false;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly log: FastifyBaseLogger,
    private readonly job: () => Promise<unknown>,
    private readonly pauseMs = 0
  ) {}

  request(): void {
    this.wanted = true;
    if (!this.busy) void this.run();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    this.busy = this.wanted && !this.stopped;
    if (!this.busy) return;
    this.wanted = false;
    let pauseMs = this.pauseMs;
    try {
      await this.job();
    } catch (err) {
      if (this.stopped) return;
      this.log.warn({ err }, 'Could not refresh live screens');
      this.wanted = true;
      pauseMs = RETRY_MS;
    }
    if (pauseMs === 0 || this.stopped) void this.run();
    else this.timer = setTimeout(() => void this.run(), pauseMs);
  }
}
