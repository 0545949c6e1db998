import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

const RECONNECT_MS = 500;
const HEARTBEAT_MS = 15_000;

interface Subscription {
  channel: string;
  onPayload: (payload: string) => void;
  onReconnect?: () => void;
}

/** The process's one LISTEN connection, which comes back by itself. */
export class PostgresListener {
  private readonly subscriptions = new Set<Subscription>();
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly config: pg.ClientConfig,
    private readonly log: FastifyBaseLogger
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      ...this.config,
      query_timeout: HEARTBEAT_MS,
    });
    client.on('error', () => this.drop(client));
    client.on('notification', ({ channel, payload = '' }) => {
      for (const subscription of this.subscriptions) {
        if (subscription.channel === channel) subscription.onPayload(payload);
      }
    });
    try {
      await client.connect();
      for (const { channel } of this.subscriptions) {
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      }
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.closed) return client.end();
    this.client = client;
    // A connection that only listens would not notice a silent network.
    this.timer = setInterval(() => void this.send('select 1'), HEARTBEAT_MS);
  }

  async listen(
    channel: string,
    onPayload: Subscription['onPayload'],
    onReconnect?: () => void
  ): Promise<() => Promise<void>> {
    const subscription = { channel, onPayload, onReconnect };
    this.subscriptions.add(subscription);
    await this.send(`listen ${pg.escapeIdentifier(channel)}`);
    return async () => {
      this.subscriptions.delete(subscription);
    };
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }

  private async send(statement: string): Promise<void> {
    const { client } = this;
    await client?.query(statement).catch(() => this.drop(client));
  }

  private drop(client: pg.Client): void {
    if (client !== this.client) return;
    this.log.warn('Lost the connection to PostgreSQL');
    this.client = undefined;
    clearInterval(this.timer);
    void client.end();
    this.reconnectSoon();
  }

  private reconnectSoon(): void {
    if (this.closed) return;
    this.timer = setTimeout(() => {
      this.connect().then(
        () => this.announceReconnect(),
        () => this.reconnectSoon()
      );
    }, RECONNECT_MS);
  }

  private announceReconnect(): void {
    if (this.closed) return;
    this.log.info('Connected to PostgreSQL again');
    for (const { onReconnect } of this.subscriptions) onReconnect?.();
  }
}
