import { MaterialIcons_400Regular } from "@expo-google-fonts/material-icons/400Regular";
import { SymbolView } from "expo-symbols";
import { Platform, useWindowDimensions, View } from "react-native";

import type { ColorName } from "../../constants/colors";
import { useColors } from "../../hooks/useColors";
import { ICON_SYMBOLS, type IconName } from "./icon-symbols";

// The Material Symbols font has outlines only; Material Icons has the filled glyphs.
const FILLED_WEIGHT = {
  ios: "regular",
  android: { name: "MaterialIcons_400Regular", font: MaterialIcons_400Regular },
} as const;

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 22, color = "ink" }: IconProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { ios, material, isFilled } = ICON_SYMBOLS[name];
  return (
    <View aria-hidden>
      <SymbolView
        // SymbolView loads its font on mount only.
        key={name}
        name={{ ios, android: material, web: material }}
        weight={isFilled && FILLED_WEIGHT}
        // On Android the glyph is text, which the system font scale would grow out of its box.
        size={Platform.OS === "android" ? size / fontScale : size}
        style={{ width: size, height: size }}
        tintColor={colors[color]}
      />
    </View>
  );
}
