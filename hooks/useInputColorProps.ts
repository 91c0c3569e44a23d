import { Platform, type TextInputProps } from "react-native";

import { useColors } from "./useColors";

const SELECTION_ALPHA_HEX = "55";

export function useInputColorProps(): TextInputProps {
  const { accent, muted } = useColors();
  return {
    placeholderTextColor: muted,
    cursorColor: accent,
    selectionHandleColor: accent,
    // iOS makes the highlight translucent itself. On Android, an opaque one hides the selected text.
    selectionColor: Platform.OS === "android" ? accent + SELECTION_ALPHA_HEX : accent,
  };
}
