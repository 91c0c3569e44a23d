import { Client, escapeIdentifier, type Pool } from "pg";

const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 3000;
const HEARTBEAT_TIMEOUT_MS = 2000;

type ListenerOptions = {
  pool: Pool;
  channel: string;
  onNotification: () => void;
  onConnectionChange: (isConnected: boolean) => void;
};

/** Closes `client` when it stops answering. A dropped route raises no error on an idle socket. */
function startHeartbeat(client: Client): void {
  const timer = setInterval(() => {
    client.query("select").catch(() => client.end());
  }, HEARTBEAT_INTERVAL_MS);
  client.once("end", () => clearInterval(timer));
}

/** A pooled session that ran LISTEN also receives notifications, its own among them. */
function forwardPoolNotifications({ pool, onNotification }: ListenerOptions): void {
  pool.on("acquire", (client) => client.on("notification", onNotification));
  pool.on("release", (_error, client) => client.off("notification", onNotification));
}

/** Holds a LISTEN connection open, reconnecting after a failure. Returns a function that stops it. */
export async function listenForNotifications(
  options: ListenerOptions,
): Promise<() => Promise<void>> {
  let client: Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function connectClient(): Promise<void> {
    client = new Client({ ...options.pool.options, query_timeout: HEARTBEAT_TIMEOUT_MS });
    client.on("notification", options.onNotification);
    // Every connection error is followed by "end", which reconnects.
    client.on("error", () => {});
    client.once("end", scheduleReconnect);
    try {
      await client.connect();
      startHeartbeat(client);
      await client.query(`listen ${escapeIdentifier(options.channel)}`);
      options.onConnectionChange(true);
    } catch {
      await client.end();
    }
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      options.onConnectionChange(false);
      reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    }
  }

  forwardPoolNotifications(options);
  await connectClient();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
