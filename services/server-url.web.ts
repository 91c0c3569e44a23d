/** The web app is served by the same process as the API. */
export function getServerUrl(): string {
  return window.location.origin;
}
