/**
 * The security headers that apply to JSON. They are constant, whereas @fastify/helmet, which serves
 * the pages, rebuilds its middleware for each request.
 */
export const API_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "strict-transport-security": "max-age=31536000; includeSubDomains",
  "x-content-type-options": "nosniff",
};
