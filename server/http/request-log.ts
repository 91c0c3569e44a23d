import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from "fastify";

const READ_METHODS = new Set(["GET", "HEAD", "OPTIONS"]);

/** Logs one line for each write and each failed request. Successful reads are not logged. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    if (error || !READ_METHODS.has(request.method) || reply.statusCode >= 400) {
      const durationMs = Math.round(reply.elapsedTime);
      reply.log.info(
        { req: request, statusCode: reply.statusCode, durationMs },
        "Request completed",
      );
    }
  }
}

/** Replaces Fastify's serializer, which logs the client's address and the words in the URL. */
export function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the other properties. The `detail` of a pg error, for one, can hold an e-mail address. */
export function serializeError({ name, message, code, stack = "" }: FastifyError) {
  return { type: name, message, code, stack };
}
