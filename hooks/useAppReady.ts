import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_400Regular_Italic } from "@expo-google-fonts/source-serif-4/400Regular_Italic";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";
import { SourceSerif4_600SemiBold_Italic } from "@expo-google-fonts/source-serif-4/600SemiBold_Italic";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { hydrateStores } from "../stores/hydrate-stores";
import { useIconFonts } from "./useIconFonts";

/** Returns true once the fonts and the persisted stores have loaded. */
export function useAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    SourceSerif4_400Regular,
    SourceSerif4_400Regular_Italic,
    SourceSerif4_600SemiBold,
    SourceSerif4_600SemiBold_Italic,
  });
  const areIconFontsReady = useIconFonts();
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    void hydrateStores().then(() => setIsHydrated(true));
  }, []);
  return isHydrated && areIconFontsReady && (areFontsLoaded || fontError !== null);
}
