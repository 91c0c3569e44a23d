import { createHmac } from "node:crypto";

/** Returns the HMAC-SHA256 of `parts`. The first part names the purpose, which keeps uses apart. */
export function computeKeyedHash(secret: string, parts: string[]): Buffer {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest();
}
