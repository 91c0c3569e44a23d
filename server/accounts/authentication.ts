import type { FastifyRequest } from "fastify";

import type { Access } from "../../contract/routes";
import type { Api, ServerContext } from "../context";
import { ApiError } from "../http/api-error";
import { findSessionUser, type SessionUser } from "./sessions";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    user: SessionUser | null;
  }
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function requireBearerToken(request: FastifyRequest): string {
  const token = getBearerToken(request);
  if (!token) {
    throw new ApiError("sign_in_required");
  }
  return token;
}

export function requireUser(request: FastifyRequest): SessionUser {
  if (!request.user) {
    throw new ApiError("sign_in_required");
  }
  return request.user;
}

/** Sets `request.user` and enforces each route's `access`, before the body is read. */
export function registerAuthentication(api: Api, { preparedDatabase, clock }: ServerContext): void {
  api.decorateRequest("user", null);
  // preParsing runs after the rate limiter's onRequest hook, so a refused request costs no query.
  api.addHook("preParsing", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || (access === "optional" && !getBearerToken(request))) {
      return;
    }
    const user = await findSessionUser(preparedDatabase, requireBearerToken(request), clock.now());
    if (!user) {
      throw new ApiError("session_expired");
    }
    if (access === "moderator" && user.role !== "moderator") {
      throw new ApiError("forbidden");
    }
    request.user = user;
  });
}
