import { MaterialIcons_400Regular } from "@expo-google-fonts/material-icons/400Regular";
import { MaterialSymbols_400Regular } from "@expo-google-fonts/material-symbols/400Regular";
import { useFonts } from "expo-font";
import { Platform } from "react-native";

/** Loads the icon fonts. Returns true once icons can be rendered. */
export function useIconFonts(): boolean {
  const [areLoaded, error] = useFonts({ MaterialIcons_400Regular, MaterialSymbols_400Regular });
  // A browser redraws text when its font arrives, so the first screen does not wait for a download.
  return Platform.OS === "web" || areLoaded || error !== null;
}
