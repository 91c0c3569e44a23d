import type { Language } from "../../contract/accounts";
import type { ErrorBody, ErrorCode } from "../../contract/errors";
import { MAX_DEFINITIONS_PER_DAY, SEARCH_LENGTH } from "../../contract/limits";

const ERRORS: Record<ErrorCode, { statusCode: number } & Record<Language, string>> = {
  invalid_input: {
    statusCode: 400,
    pt: "Os dados enviados não são válidos.",
    en: "The data sent is not valid.",
  },
  invalid_lemma: {
    statusCode: 400,
    pt: `Uma palavra nova tem até ${SEARCH_LENGTH.max} caracteres: letras, números, espaços, hifens e apóstrofos.`,
    en: `A new word has up to ${SEARCH_LENGTH.max} characters: letters, numbers, spaces, hyphens and apostrophes.`,
  },
  invalid_code: {
    statusCode: 401,
    pt: "Código incorreto ou vencido. Confira o e-mail ou peça outro.",
    en: "That code is wrong or has expired. Check the e-mail or ask for another.",
  },
  sign_in_required: {
    statusCode: 401,
    pt: "Entre na sua conta para continuar.",
    en: "Sign in to continue.",
  },
  session_expired: {
    statusCode: 401,
    pt: "Sua sessão terminou. Entre de novo.",
    en: "Your session has ended. Sign in again.",
  },
  forbidden: {
    statusCode: 403,
    pt: "Você não tem permissão para fazer isso.",
    en: "You don't have permission to do that.",
  },
  not_found: {
    statusCode: 404,
    pt: "Este endereço não existe.",
    en: "This address doesn't exist.",
  },
  word_not_found: { statusCode: 404, pt: "Ainda sem verbete", en: "No entry yet" },
  definition_not_found: {
    statusCode: 404,
    pt: "Esta definição não existe mais.",
    en: "This definition no longer exists.",
  },
  duplicate_definition: {
    statusCode: 409,
    pt: "Esta definição já existe.",
    en: "This definition already exists.",
  },
  own_definition: {
    statusCode: 409,
    pt: "Você não pode avaliar a sua própria definição.",
    en: "You can't vote on or flag your own definition.",
  },
  not_published: {
    statusCode: 409,
    pt: "Esta definição não está publicada.",
    en: "This definition isn't published.",
  },
  not_editable: {
    statusCode: 409,
    pt: "Só dá para editar definições pendentes.",
    en: "Only pending definitions can be edited.",
  },
  stale_decision: {
    statusCode: 409,
    pt: "Esta definição foi editada ou já foi avaliada. Confira a fila de novo.",
    en: "This definition was edited or already reviewed. Check the queue again.",
  },
  payload_too_large: {
    statusCode: 413,
    pt: "O conteúdo enviado é grande demais.",
    en: "The content sent is too large.",
  },
  daily_limit: {
    statusCode: 429,
    pt: `Você já enviou ${MAX_DEFINITIONS_PER_DAY} definições hoje. Amanhã dá para enviar mais.`,
    en: `You have sent ${MAX_DEFINITIONS_PER_DAY} definitions today. You can send more tomorrow.`,
  },
  too_many_attempts: {
    statusCode: 429,
    pt: "Foram muitas tentativas. Tente de novo em uma hora.",
    en: "Too many attempts. Try again in an hour.",
  },
  rate_limited: {
    statusCode: 429,
    pt: "Muitos pedidos em pouco tempo. Espere um minuto.",
    en: "Too many requests. Wait a minute.",
  },
  internal_error: {
    statusCode: 500,
    pt: "Algo deu errado do nosso lado. Tente de novo.",
    en: "Something went wrong on our side. Try again.",
  },
  mail_unavailable: {
    statusCode: 503,
    pt: "Não conseguimos enviar o e-mail. Tente de novo em instantes.",
    en: "We couldn't send the e-mail. Try again shortly.",
  },
  service_unavailable: {
    statusCode: 503,
    pt: "O dicionário está fora do ar. Tente de novo em instantes.",
    en: "The dictionary is unavailable. Try again shortly.",
  },
};

/** An expected refusal. The error handler sends it with a localized message. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode) {
    super(`Request refused with code "${code}"`);
    this.code = code;
    this.statusCode = ERRORS[code].statusCode;
  }
}

export function createErrorBody(code: ErrorCode, language: Language): ErrorBody {
  return { code, message: ERRORS[code][language] };
}
