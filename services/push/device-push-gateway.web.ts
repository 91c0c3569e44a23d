/** A browser cannot schedule a notification for a page that is closed. */
export function createDevicePushGateway(): null {
  return null;
}
