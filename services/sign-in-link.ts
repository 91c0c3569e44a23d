import { APP_SCHEME } from "../constants/links";
import { routes, type RouteInput } from "../contract/routes";

const LINK_PATH_PREFIX = "/sign-in#";

export type Credentials = RouteInput<"verifyCode">["body"];

/** Parses the still-encoded `fragment` of a sign-in link. Returns null when it is malformed. */
export function parseSignInFragment(fragment: string): Credentials | null {
  const fields = Object.fromEntries(new URLSearchParams(fragment));
  return routes.verifyCode.schema.body.safeParse(fields).data ?? null;
}

/** Returns the sign-in link that opens the phone app. */
export function createAppSignInUrl(credentials: Credentials) {
  return `${APP_SCHEME}://sign-in#${new URLSearchParams(credentials).toString()}` as const;
}

/** Returns the path and fragment of `url` if it is a sign-in link, and null otherwise. */
export function extractSignInPath(url: string): string | null {
  const pathIndex = url.indexOf(LINK_PATH_PREFIX);
  return pathIndex === -1 ? null : url.slice(pathIndex);
}
