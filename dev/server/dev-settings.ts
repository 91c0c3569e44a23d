import { z } from "zod";

import { DEFAULT_PORT, parseEnvironment, portSchema } from "../../server/settings";

const DEFAULT_APP_PORT = 8081;
const ALL_INTERFACES = "0.0.0.0";

const environmentSchema = z.object({
  // Expo listens either on loopback or on all interfaces.
  HOST: z.enum(["localhost", "127.0.0.1", ALL_INTERFACES]).default("localhost"),
  PORT: portSchema.default(DEFAULT_PORT),
  APP_PORT: portSchema.default(DEFAULT_APP_PORT),
});

export type DevSettings = ReturnType<typeof readDevSettings>;

export function readDevSettings() {
  const { HOST, PORT, APP_PORT } = parseEnvironment(environmentSchema, process.env);
  return { host: HOST, port: PORT, appPort: APP_PORT, isOpenToLan: HOST === ALL_INTERFACES };
}
