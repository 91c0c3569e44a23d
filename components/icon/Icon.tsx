import { StyleSheet, Text } from "react-native";

import { useColors } from "../../hooks/useColors";
import { ICON_SYMBOLS } from "./icon-symbols";
import type { IconProps } from "./Icon.types";

/** On Android and the web, SymbolView draws the same glyph, but is blank in its first frame. */
export function Icon({ name, size = 22, color = "ink" }: IconProps) {
  const colors = useColors();
  const { glyph, isFilled } = ICON_SYMBOLS[name];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.icon,
        isFilled && styles.filled,
        { width: size, height: size, fontSize: size, lineHeight: size, color: colors[color] },
      ]}
    >
      {glyph}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: "MaterialSymbols_400Regular", flexShrink: 0 },
  // The Material Symbols font has outlines only.
  filled: { fontFamily: "MaterialIcons_400Regular" },
});
