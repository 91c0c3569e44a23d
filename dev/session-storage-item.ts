import type { Session } from "../contract/accounts";

/** Returns the localStorage item in which the session store persists `session`. */
export function createSessionStorageItem(session: Session) {
  return { name: "verbete.session", value: JSON.stringify({ state: { session }, version: 1 }) };
}
