import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

import { listenOnFreePort, LOOPBACK_HOST } from "./ports";

const DEFAULT_POSTGRES_PORT = 5432;

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** Starts a loopback TCP proxy to the PostgreSQL server of `databaseUrl`, for injecting faults. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let mode: "forward" | "reset" | "stall" = "forward";

  function trackSocket(socket: Socket): Socket {
    sockets.push(socket);
    return socket.setNoDelay().on("error", () => {});
  }

  const server = createServer((clientSocket) => {
    trackSocket(clientSocket);
    if (mode === "reset") {
      clientSocket.resetAndDestroy();
    } else if (mode === "forward") {
      const databaseSocket = trackSocket(connect(Number(port || DEFAULT_POSTGRES_PORT), hostname));
      clientSocket.pipe(databaseSocket).pipe(clientSocket);
    }
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${await listenOnFreePort(server)}`;

  /** Closes every connection and resets new ones. */
  function cutConnections() {
    mode = "reset";
    sockets.forEach((socket) => socket.destroy());
  }

  /** Keeps every connection open and accepts new ones, but forwards nothing, not even a close. */
  function stallConnections() {
    mode = "stall";
    sockets.forEach((socket) => socket.unpipe());
  }

  /** Forwards new connections. The stalled ones stay stalled. */
  function resumeForwarding() {
    mode = "forward";
  }

  async function close() {
    cutConnections();
    await once(server.close(), "close");
  }

  return { databaseUrl: proxyUrl.href, cutConnections, stallConnections, resumeForwarding, close };
}
