import Constants from "expo-constants";
import { Platform } from "react-native";

export function getBundlerOrigin(): string {
  return Platform.OS === "web" ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;
}

/** The dev API runs on the bundler's host. Without EXPO_PUBLIC_API_PORT it shares its port too. */
export function getApiOrigin(): string {
  const url = new URL(getBundlerOrigin());
  url.port = process.env.EXPO_PUBLIC_API_PORT ?? url.port;
  return url.origin;
}
