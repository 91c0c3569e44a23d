import { SymbolView } from "expo-symbols";
import { View } from "react-native";

import { useColors } from "../../hooks/useColors";
import { ICON_SYMBOLS } from "./icon-symbols";
import type { IconProps } from "./Icon.types";

export function Icon({ name, size = 22, color = "ink" }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <SymbolView name={ICON_SYMBOLS[name].ios} size={size} tintColor={colors[color]} />
    </View>
  );
}
