import mapValues from "lodash/mapValues";
import { useContext } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";

import { COLORS, type ColorName } from "../../constants/colors";
import { FONTS, TYPOGRAPHY, type TextVariant } from "../../constants/typography";
import { ThemeNameContext } from "../../hooks/useColors";

/** Makes screen readers pronounce an element in Portuguese, whatever the interface language. */
export const PORTUGUESE_LANGUAGE_PROPS =
  Platform.OS === "web" ? { lang: "pt-BR" } : { accessibilityLanguage: "pt-BR" };

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  font?: keyof typeof FONTS;
  /** Set on dictionary content. */
  isPortuguese?: boolean;
};

export function AppText({
  variant = "body",
  color = "ink",
  font,
  isPortuguese,
  style,
  ...textProps
}: AppTextProps) {
  const themeName = useContext(ThemeNameContext);
  return (
    <Text
      {...(isPortuguese && PORTUGUESE_LANGUAGE_PROPS)}
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[themeName][color],
        font && fontStyles[font],
        style,
      ]}
    />
  );
}

// A browser gets these as CSS classes, whereas an inline style is converted on every render.
const variantStyles = StyleSheet.create(TYPOGRAPHY);
const fontStyles = StyleSheet.create(mapValues(FONTS, (fontFamily) => ({ fontFamily })));
const colorStyles = mapValues(COLORS, (colors) =>
  StyleSheet.create(mapValues(colors, (color) => ({ color }))),
);
