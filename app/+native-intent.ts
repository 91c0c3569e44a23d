import { extractSignInPath } from "../services/sign-in-link";

// Expo Router drops the fragment of a custom-scheme URL, but keeps the fragment of a bare path.
export function redirectSystemPath({ path }: { path: string }): string {
  return extractSignInPath(path) ?? path;
}
