import pg from "pg";

const RETRY_MS = 1_000;
const PATIENCE_MS = 10_000;

export type ChannelListener = { onPayload(payload: string): void; onResumed(): void };

/** LISTEN on a connection of its own, which is replaced whenever it breaks. Resolves to the function that stops it. */
export async function listen(url: string, channel: string, listener: ChannelListener): Promise<() => Promise<void>> {
  let client: pg.Client;
  let connecting: Promise<void>;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const own = (client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: PATIENCE_MS,
    }));
    // A broken connection also ends, which is handled below. Unheard, the error would end the process.
    own.on("error", () => void own.end());
    own.on("notification", ({ payload }) => payload && listener.onPayload(payload));
    try {
      await own.connect();
      await own.query(`listen ${channel}`);
    } catch (error) {
      void own.end();
      throw error;
    }
    own.once("end", reconnectSoon);
  }

  function reconnectSoon(): void {
    if (stopped) return;
    retry = setTimeout(() => void (connecting = connect().then(listener.onResumed, reconnectSoon)), RETRY_MS);
  }

  await (connecting = connect());
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await connecting;
    await client.end();
  };
}
