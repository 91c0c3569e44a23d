import closeWithGrace from "close-with-grace";
import type { FastifyBaseLogger } from "fastify";
import once from "lodash/once";

const SHUTDOWN_TIMEOUT_MS = 20_000;
const STOP_SIGNALS = ["SIGINT", "SIGTERM"] as const;

/**
 * Runs `closeResources` and exits, on a signal or an uncaught error. Returns a function that starts
 * the same shutdown.
 */
export function registerShutdown(
  logger: FastifyBaseLogger,
  closeResources: () => Promise<void>,
): () => void {
  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: [...STOP_SIGNALS] };
  const gracefulClose = closeWithGrace(options, async ({ err: error }) => {
    if (error) {
      logger.error({ err: error }, "Uncaught error");
    }
    logger.info("Shutting down");
    await closeResources();
  });

  // A signal to the process group arrives twice, because npm forwards its own. close-with-grace
  // would abort the shutdown on the second.
  const startShutdown = once(() => gracefulClose.close());
  for (const signal of STOP_SIGNALS) {
    process.on(signal, startShutdown);
  }
  return startShutdown;
}
