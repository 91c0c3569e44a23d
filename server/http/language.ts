import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";

import type { Language } from "../../contract/accounts";

/** Returns Portuguese without an Accept-Language header, and English when it names neither. */
export function getRequestLanguage(request: FastifyRequest): Language {
  return new Negotiator(request).language(["pt", "en"]) === "pt" ? "pt" : "en";
}
