export { AppStack as default } from "../components/navigation/AppStack";

// Keeps the tabs under a screen opened from a link, so that Back leads home.
export const unstable_settings = { anchor: "(tabs)" };
