import compress from "@fastify/compress";
import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyInstance, type LogLevel } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Pool } from "pg";

import { routes } from "../contract/routes";
import { registerAuthentication } from "./accounts/authentication";
import { registerExpiredRowCleanup } from "./accounts/expired-row-cleanup";
import { registerAccountRoutes } from "./accounts/routes";
import type { Api, AppSettings, Clock, Mailer, ServerContext } from "./context";
import { createDatabase } from "./database/connection";
import { listenForNotifications } from "./database/notification-listener";
import { createPreparedDatabase } from "./database/prepared-database";
import { registerDefinitionRoutes } from "./definitions/routes";
import { registerFavouriteRoutes } from "./favourites/routes";
import { ApiError } from "./http/api-error";
import { API_HEADERS } from "./http/api-headers";
import { COMPRESSION_OPTIONS } from "./http/compression";
import { handleError } from "./http/error-handler";
import { registerOpenApi } from "./http/openapi";
import { RequestLogController, serializeError, serializeRequest } from "./http/request-log";
import { createResponseCache } from "./http/response-cache";
import { registerModerationRoutes } from "./moderation/routes";
import { registerPickMaintenance } from "./picks/pick-maintenance";
import { registerPickRoutes } from "./picks/routes";
import { registerReverseRoutes } from "./reverse/routes";
import { registerSearchRoutes } from "./search/routes";
import { DICTIONARY_CHANNEL } from "./words/refresh-words";
import { registerWordRoutes } from "./words/routes";

export const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_UPLOAD_TIMEOUT_MS = 30_000;
// A percent-encoded word id is several times longer than the id.
const MAX_PATH_PARAMETER_LENGTH = 2000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export type AppOptions = {
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  settings: AppSettings;
  logLevel: LogLevel;
};

async function registerApi(api: Api, context: ServerContext): Promise<void> {
  api.addHook("onRequest", (_request, reply, done) => {
    void reply.headers(API_HEADERS);
    done();
  });
  // Any origin may call the API: it authenticates by bearer token, never by cookie.
  await api.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await api.register(rateLimit, {
    max: context.settings.requestsPerMinute,
    timeWindow: "1 minute",
    errorResponseBuilder: () => new ApiError("rate_limited"),
  });
  await registerOpenApi(api);
  registerAuthentication(api, context);
  registerAccountRoutes(api, context);
  registerExpiredRowCleanup(api, context);
  registerDefinitionRoutes(api, context);
  registerModerationRoutes(api, context);
  registerFavouriteRoutes(api, context);
  registerWordRoutes(api, context);
  registerPickRoutes(api, context);
  registerPickMaintenance(api, context);
  registerSearchRoutes(api, context);
  registerReverseRoutes(api, context);

  api.route({
    ...routes.getHealth,
    handler: async () => {
      await context.pool.query("select 1");
      return { status: "ok" as const };
    },
  });
}

/** Builds the server without listening. The caller owns `options.pool` and closes it. */
export async function buildApp({ logLevel, ...options }: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: logLevel, serializers: { req: serializeRequest, err: serializeError } },
    logController: new RequestLogController(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    // A request that arrives on an open connection during shutdown is served.
    return503OnClosing: false,
    trustProxy: options.settings.trustedProxies,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found");
  });
  await app.register(compress, COMPRESSION_OPTIONS);

  // Otherwise a connection that was busy at shutdown would stay open, idle, and delay the exit.
  app.addHook("preClose", async () => {
    app.server.keepAliveTimeout = 1;
  });

  const responseCache = createResponseCache();
  const stopListening = await listenForNotifications({
    pool: options.pool,
    channel: DICTIONARY_CHANNEL,
    onNotification: responseCache.clear,
    onConnectionChange: responseCache.setEnabled,
  });
  app.addHook("onClose", stopListening);

  const context = {
    ...options,
    database: createDatabase(options.pool),
    preparedDatabase: createPreparedDatabase(options.pool),
    responseCache,
  };
  void app.register((api: Api) => registerApi(api, context), { prefix: "/api" });
  return app;
}
