import { Client, type ClientConfig } from "pg";

const RECONNECT_DELAY_MS = 1000;

type ListenerOptions = {
  clientConfig: ClientConfig;
  channel: string;
  onNotification: () => void;
  onConnectionChange: (isConnected: boolean) => void;
};

/** Holds a LISTEN connection open, reconnecting after a failure. Returns a function that stops it. */
export async function listenForNotifications(
  options: ListenerOptions,
): Promise<() => Promise<void>> {
  let client: Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    client = new Client(options.clientConfig);
    client.on("notification", options.onNotification);
    // Every connection error is followed by "end", which reconnects.
    client.on("error", () => {});
    client.once("end", scheduleReconnect);
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(options.channel)}`);
      options.onConnectionChange(true);
    } catch {
      await client.end();
    }
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      options.onConnectionChange(false);
      reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
    }
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
